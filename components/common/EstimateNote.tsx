import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RootStackParamList } from '@/constants/routes';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { AppText } from './AppText';
import { Row } from './Layout';
import { TextButton } from './TextButton';

/** The disclaimer under every calculated result. Its link opens Help with `helpParams`. */
export function EstimateNote({
  helpParams,
}: {
  helpParams?: RootStackParamList['HelpForm'];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row gap="xs" isWrapping style={styles.note}>
      <AppText variant="detail">{t('common.estimate')}</AppText>
      <TextButton
        label={t('common.askForHelp')}
        onPress={() => navigation.navigate('HelpForm', helpParams)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { justifyContent: 'center' },
});
