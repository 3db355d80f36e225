import type { Coordinates } from '@/domain/records/fields';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { selectPosition } from '@/store/settings/userSettings';
import { findTown } from '@/utils/towns/towns';

/** The phone's position, else the centroid of the profile's town. Undefined if neither is known. */
export function useBoardOrigin(): Coordinates | undefined {
  const position = useAppSelector(selectPosition);
  const { city } = useSignedInUser();
  return position ?? findTown(city ?? '');
}
