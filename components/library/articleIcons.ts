import type { ArticleCategory, ArticleContent, ArticleTopic } from '@/domain/records/article';
import type { IconName, TileIcon } from '@/theme/icons';

const CATEGORY_ICONS: Record<ArticleCategory, TileIcon> = {
  starting: { name: 'flag-outline', color: 'sky' },
  pay: { name: 'wallet-outline', color: 'green' },
  hours: { name: 'time-outline', color: 'indigo' },
  leave: { name: 'sunny-outline', color: 'amber' },
  leaving: { name: 'exit-outline', color: 'pink' },
};

const TOPIC_ICON_NAMES: Record<ArticleTopic, IconName> = {
  minimumAge: 'id-card-outline',
  writtenTerms: 'document-text-outline',
  trialShift: 'school-outline',
  minimumWage: 'cash-outline',
  payslip: 'receipt-outline',
  unpaidWages: 'wallet-outline',
  deductions: 'remove-circle-outline',
  tips: 'restaurant-outline',
  travel: 'bus-outline',
  taxes: 'business-outline',
  workingHours: 'time-outline',
  overtime: 'hourglass-outline',
  breaks: 'cafe-outline',
  nightWork: 'moon-outline',
  restDay: 'bed-outline',
  holidays: 'gift-outline',
  vacation: 'sunny-outline',
  sickDays: 'thermometer-outline',
  notice: 'mail-outline',
  severance: 'exit-outline',
  convalescence: 'umbrella-outline',
};

/** The topic's icon in the category's colour. */
export function getArticleIcon({ category, topic }: ArticleContent): TileIcon {
  const categoryIcon = CATEGORY_ICONS[category];
  return topic === null ? categoryIcon : { ...categoryIcon, name: TOPIC_ICON_NAMES[topic] };
}
