import { StaffScreen } from '@/app/staff/StaffScreen';
import { ArticleScreen } from '@/app/teen/ArticleScreen';
import { LibraryScreen } from '@/app/teen/LibraryScreen';
import type { FeatureScreens } from './screenMap';

export const libraryScreens: FeatureScreens = {
  drawer: { Library: LibraryScreen, Staff: StaffScreen },
  stack: { Article: ArticleScreen },
};
