import { StackActions } from '@react-navigation/native';
import { getMonth } from '@/domain/calendar';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Returns a function that closes a form. If Hours opened it, Hours turns to `savedDate`'s month. */
export function useCloseLogForm(workplaceId: string): (savedDate?: string) => void {
  const navigation = useAppNavigation();
  return (savedDate) => {
    if (savedDate && navigation.getState().routes.at(-2)?.name === 'Hours') {
      navigation.dispatch(StackActions.popTo('Hours', { workplaceId, month: getMonth(savedDate) }));
    } else {
      navigation.goBack();
    }
  };
}
