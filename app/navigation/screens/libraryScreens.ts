import { StaffArticleFormScreen } from '@/app/staff/StaffArticleFormScreen';
import { StaffArticlesScreen } from '@/app/staff/StaffArticlesScreen';
import { StaffRateTableFormScreen } from '@/app/staff/StaffRateTableFormScreen';
import { StaffRateTablesScreen } from '@/app/staff/StaffRateTablesScreen';
import { StaffScreen } from '@/app/staff/StaffScreen';
import { ArticleScreen } from '@/app/teen/ArticleScreen';
import { LibraryScreen } from '@/app/teen/LibraryScreen';
import type { FeatureScreens } from './screenMap';

export const libraryScreens: FeatureScreens = {
  drawer: { Library: LibraryScreen, Staff: StaffScreen },
  stack: { Article: ArticleScreen },
  staffStack: {
    StaffArticles: StaffArticlesScreen,
    StaffArticleForm: StaffArticleFormScreen,
    StaffRateTables: StaffRateTablesScreen,
    StaffRateTableForm: StaffRateTableFormScreen,
  },
};
