import type { ComponentType } from 'react';
import type { DrawerParamList, RootStackParamList, ScreenProps } from '@/constants/routes';

export type StackScreenMap = {
  [Name in keyof RootStackParamList]?: ComponentType<ScreenProps<Name>>;
};

/** The screens of one feature, by the navigator and role that they belong to. */
export interface FeatureScreens {
  drawer?: { [Name in keyof DrawerParamList]?: ComponentType };
  stack?: StackScreenMap;
  staffStack?: StackScreenMap;
}
