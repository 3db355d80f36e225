import { useTranslation } from 'react-i18next';
import type { ArticleCategory } from '@/domain/records/article';
import type { HelpTopic } from '@/domain/records/helpRequest';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { DESTINATION_ICONS, type IconName } from '@/theme/icons';

const HELP_TOPICS_BY_CATEGORY: Record<ArticleCategory, HelpTopic | undefined> = {
  starting: undefined,
  pay: 'pay',
  hours: 'hours',
  leave: 'leave',
  leaving: 'endOfWork',
};

/** Props for a button that opens the help form. Undefined for staff, who do not ask for help. */
export function useHelpAction(
  category?: ArticleCategory,
): { label: string; icon: IconName; onPress: () => void } | undefined {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useSignedInUser();
  if (role === 'staff') {
    return undefined;
  }
  return {
    label: t('common.askForHelp'),
    icon: DESTINATION_ICONS.Help.name,
    onPress: () =>
      navigation.navigate('HelpForm', category && { topic: HELP_TOPICS_BY_CATEGORY[category] }),
  };
}
