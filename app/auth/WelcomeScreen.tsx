import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContactVerification } from '@/components/auth/ContactVerification';
import { StaggeredEntrance } from '@/components/auth/StaggeredEntrance';
import { WelcomeShape } from '@/components/auth/WelcomeShape';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Row } from '@/components/common/Layout';
import { TextButton } from '@/components/common/TextButton';
import { Wordmark } from '@/components/common/Wordmark';
import type { ScreenProps } from '@/constants/routes';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLanguage } from '@/hooks/useLanguage';
import { selectWelcomeReason } from '@/store/session/sessionSlice';
import { startSignIn, verifySignIn } from '@/store/session/signIn';
import { updatePreferences } from '@/store/settings/preferences';
import { CONTENT_COLUMN, SPACING } from '@/theme/metrics';

/** Keeps the button under the focused field above the keyboard. */
const KEYBOARD_MARGIN = 110;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const reason = useAppSelector(selectWelcomeReason);
  const otherLanguage = useLanguage() === 'he' ? 'en' : 'he';
  const languageSwitch = useAsyncAction(() =>
    dispatch(updatePreferences({ language: otherLanguage })),
  );

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_MARGIN}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      contentContainerStyle={styles.page}
    >
      <View style={[styles.content, { paddingTop: insets.top + SPACING.xl }]}>
        <View style={styles.brand}>
          <Wordmark fontSize={46} />
          <AppText variant="caption" color="text" isCentered style={styles.tagline}>
            {t('auth.tagline')}
          </AppText>
        </View>
        <StaggeredEntrance index={0}>
          <AppText role="heading" variant="headline" isCentered>
            {t('auth.welcome')}
          </AppText>
        </StaggeredEntrance>
        {reason && (
          <Banner
            tone={reason === 'deleted' ? 'success' : 'warning'}
            message={t(`auth.reasons.${reason}`)}
          />
        )}
        <StaggeredEntrance index={1}>
          <ContactVerification
            explanation={t('auth.explanation')}
            footer={
              <Row gap="xl" style={styles.links}>
                <TextButton
                  label={t('privacy.title')}
                  onPress={() => navigation.navigate('Privacy')}
                />
                <TextButton
                  label={t(`common.languages.${otherLanguage}`)}
                  onPress={languageSwitch.run}
                />
              </Row>
            }
            verifyLabel={t('auth.signIn')}
            onStart={(request) => dispatch(startSignIn(request))}
            onVerify={(answer) => dispatch(verifySignIn(answer))}
          />
        </StaggeredEntrance>
      </View>
      <StaggeredEntrance index={2}>
        <WelcomeShape />
      </StaggeredEntrance>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  content: {
    ...CONTENT_COLUMN,
    maxWidth: 440,
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 28,
  },
  brand: { alignItems: 'center', marginBottom: 40 },
  tagline: { fontSize: 13, letterSpacing: 1.5 },
  links: { justifyContent: 'center' },
});
