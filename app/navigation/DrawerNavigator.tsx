import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DrawerMenu } from '@/components/navigation/DrawerMenu';
import { ReminderController } from '@/components/reminder/ReminderController';
import type { DrawerParamList } from '@/constants/routes';
import type { User } from '@/domain/records/user';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { CORNER_RADIUS } from '@/theme/metrics';
import { DRAWER_SCREENS } from './screens';

const Drawer = createDrawerNavigator<DrawerParamList>();

const TEEN_DESTINATIONS = ['Home', 'JobBoard', 'MyJobs', 'Library', 'Help', 'Profile'] as const;

/** Staff skip profile setup, and most teen screens cannot work without a birth date. */
function listDestinations({ role, birthDate }: User): readonly (keyof DrawerParamList)[] {
  if (role === 'teen') {
    return TEEN_DESTINATIONS;
  }
  return birthDate ? [...TEEN_DESTINATIONS, 'Staff'] : ['Staff', 'Library', 'Profile'];
}

export function DrawerNavigator(): ReactNode {
  const user = useSignedInUser();
  return (
    <>
      <Drawer.Navigator
        drawerContent={(props) => <DrawerMenu {...props} />}
        screenOptions={{ headerShown: false, drawerType: 'front', drawerStyle: styles.drawer }}
      >
        {listDestinations(user).map((name) => (
          <Drawer.Screen key={name} name={name} component={DRAWER_SCREENS[name]} />
        ))}
      </Drawer.Navigator>
      {user.birthDate !== null && <ReminderController />}
    </>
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
