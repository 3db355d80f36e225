import type { HelpTopic } from '@/domain/records/helpRequest';
import type { TileIcon } from '@/theme/icons';

export const HELP_TOPIC_ICONS: Record<HelpTopic, TileIcon> = {
  pay: { name: 'cash-outline', color: 'green' },
  hours: { name: 'time-outline', color: 'sky' },
  leave: { name: 'sunny-outline', color: 'amber' },
  endOfWork: { name: 'exit-outline', color: 'indigo' },
  safety: { name: 'medkit-outline', color: 'red' },
  other: { name: 'chatbubble-ellipses-outline', color: 'blue' },
};
