import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ProfileSetupScreen } from '@/app/auth/ProfileSetupScreen';
import { WelcomeScreen } from '@/app/auth/WelcomeScreen';
import { PrivacyScreen } from '@/app/settings/PrivacyScreen';
import type { RootStackParamList } from '@/constants/routes';
import { useAppTheme } from '@/context/AppThemeContext';
import type { User } from '@/domain/records/user';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectUser } from '@/store/session/sessionSlice';
import { DrawerNavigator } from './DrawerNavigator';
import { SIGNED_IN_SCREENS, type StackScreenMap, STAFF_SCREENS } from './screens';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The screens that `user` may reach. The first is the initial route. */
function getAvailableScreens(user: User | null): StackScreenMap {
  if (!user) {
    return { Welcome: WelcomeScreen };
  }
  if (user.role === 'staff') {
    return { Drawer: DrawerNavigator, ...SIGNED_IN_SCREENS, ...STAFF_SCREENS };
  }
  if (!user.birthDate) {
    return { ProfileSetup: ProfileSetupScreen };
  }
  return { Drawer: DrawerNavigator, ...SIGNED_IN_SCREENS };
}

export function StackNavigator(): ReactNode {
  const { scheme, direction, colors } = useAppTheme();
  const user = useAppSelector(selectUser);
  const isMotionReduced = useReducedMotion();
  const navigationTheme: Theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
    },
  };

  return (
    <NavigationContainer
      theme={navigationTheme}
      direction={direction}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // A full-screen back swipe on iOS would compete with swipe to delete.
          fullScreenGestureEnabled: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        {Object.entries(getAvailableScreens(user)).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name as keyof RootStackParamList}
            component={component as ComponentType}
          />
        ))}
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
