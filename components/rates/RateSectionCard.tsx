import { type ReactNode, useState } from 'react';
import { get, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { CardHeader } from '@/components/common/CardHeader';
import { Icon } from '@/components/common/Icon';
import { Column } from '@/components/common/Layout';
import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/theme/metrics';
import type { RateSection } from '@/utils/rates/rateTableLayout';
import { type RateFormControl, RateInput } from './RateInput';
import { RateListInput } from './RateListInput';

interface RateSectionCardProps {
  control: RateFormControl;
  section: RateSection;
}

/** A collapsible group of fields. It expands when one of them has an error. */
export function RateSectionCard({ control, section }: RateSectionCardProps): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const [isExpanded, setIsExpanded] = useState(section.isInitiallyExpanded ?? false);
  const title = t(`rates.sections.${section.name}`);

  if (!isExpanded && section.items.some(({ path }) => get(errors, path))) {
    setIsExpanded(true);
  }

  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <CardHeader
          icon={section.icon}
          title={title}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
        />
      </Touchable>
      {isExpanded && (
        <Column role="group" aria-label={title}>
          {section.items.map((item) =>
            item.kind === 'list' ? (
              <RateListInput key={item.path} control={control} list={item} />
            ) : (
              <RateInput key={item.path} control={control} field={item} />
            ),
          )}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
});
