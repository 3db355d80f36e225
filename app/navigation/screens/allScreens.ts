import { BackupScreen } from '@/app/settings/BackupScreen';
import { ChangeContactScreen } from '@/app/settings/ChangeContactScreen';
import { EditProfileScreen } from '@/app/settings/EditProfileScreen';
import { ProfileScreen } from '@/app/settings/ProfileScreen';
import { boardScreens } from './boardScreens';
import { helpScreens } from './helpScreens';
import { homeScreens } from './homeScreens';
import { jobScreens } from './jobScreens';
import { libraryScreens } from './libraryScreens';
import { payScreens } from './payScreens';
import type { FeatureScreens } from './screenMap';

const settingsScreens: FeatureScreens = {
  drawer: { Profile: ProfileScreen },
  stack: {
    EditProfile: EditProfileScreen,
    ChangeContact: ChangeContactScreen,
    Backup: BackupScreen,
  },
};

const FEATURES = [
  homeScreens,
  boardScreens,
  jobScreens,
  payScreens,
  libraryScreens,
  helpScreens,
  settingsScreens,
];

export function collectScreens<Group extends keyof FeatureScreens>(
  group: Group,
): NonNullable<FeatureScreens[Group]> {
  return Object.assign({}, ...FEATURES.map((feature) => feature[group]));
}
