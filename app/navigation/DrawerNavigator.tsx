import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DrawerMenu } from '@/components/navigation/DrawerMenu';
import type { DrawerParamList } from '@/constants/routes';
import { useUser } from '@/hooks/useUser';
import { CORNER_RADIUS } from '@/theme/metrics';
import { collectScreens } from './screens/allScreens';

const Drawer = createDrawerNavigator<DrawerParamList>();

const DESTINATIONS_BY_ROLE = {
  teen: ['Home', 'JobBoard', 'MyJobs', 'Library', 'Help', 'Profile'],
  staff: ['Staff', 'Library', 'Profile'],
} as const;

export function DrawerNavigator(): ReactNode {
  const { role } = useUser();
  const screens = collectScreens('drawer');
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{ headerShown: false, drawerType: 'front', drawerStyle: styles.drawer }}
    >
      {DESTINATIONS_BY_ROLE[role].map(
        (name) =>
          screens[name] && <Drawer.Screen key={name} name={name} component={screens[name]} />,
      )}
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({
  // The navigator rounds the physical corners, so start and end radii would not override them.
  drawer: {
    width: 280,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
    borderBottomLeftRadius: CORNER_RADIUS,
    borderBottomRightRadius: CORNER_RADIUS,
  },
});
