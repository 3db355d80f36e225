import type Ionicons from '@expo/vector-icons/Ionicons';
import type { JobType } from '@/domain/records/fields';
import type { TileColor, Tone } from './colors';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface TileIcon {
  name: IconName;
  color: TileColor;
}

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

export const JOB_TYPE_ICONS: Record<JobType, TileIcon> = {
  food: { name: 'cafe-outline', color: 'orange' },
  retail: { name: 'cart-outline', color: 'green' },
  childcare: { name: 'happy-outline', color: 'indigo' },
  tutoring: { name: 'school-outline', color: 'blue' },
  delivery: { name: 'bicycle-outline', color: 'sky' },
  events: { name: 'balloon-outline', color: 'pink' },
  camp: { name: 'bonfire-outline', color: 'red' },
  animals: { name: 'paw-outline', color: 'amber' },
  office: { name: 'desktop-outline', color: 'blue' },
  other: { name: 'briefcase-outline', color: 'gray' },
};

/** The icon of each drawer destination, also used by Home's quick actions. */
export const DESTINATION_ICONS = {
  Home: { name: 'home-outline', color: 'orange' },
  JobBoard: { name: 'search-outline', color: 'sky' },
  MyJobs: { name: 'briefcase-outline', color: 'green' },
  Library: { name: 'book-outline', color: 'indigo' },
  Help: { name: 'help-buoy-outline', color: 'amber' },
  Profile: { name: 'person-outline', color: 'blue' },
  Staff: { name: 'shield-checkmark-outline', color: 'pink' },
} satisfies Record<string, TileIcon>;
