import type { User } from '@/domain/records/user';
import { selectUser } from '@/store/session/sessionSlice';
import { useAppSelector } from './useAppStore';

/** The user, for screens that are mounted only after sign-in. */
export function useSignedInUser(): User {
  const user = useAppSelector(selectUser);
  if (!user) {
    throw new Error('useSignedInUser was called while no user is signed in');
  }
  return user;
}

/** The birth date, for screens that are mounted only after profile setup. */
export function useBirthDate(): string {
  const { birthDate } = useSignedInUser();
  if (birthDate === null) {
    throw new Error('useBirthDate was called for a user whose birthDate is null');
  }
  return birthDate;
}
