import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import type { MenuItem } from '@/components/common/MenuButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { deleteMyData } from '@/store/session/deletion';
import { signOut } from '@/store/session/endSession';
import { selectPendingChanges } from '@/store/sync/syncSelectors';

/** Privacy, sign-out and deletion, for Profile and profile setup. The caller renders `dialogs`. */
export function useAccountActions(): { items: MenuItem[]; dialogs: ReactNode } {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { role } = useSignedInUser();
  const hasPendingChanges = useAppSelector((state) => selectPendingChanges(state).length > 0);
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deletion' | null>(null);
  const signOutAction = useAsyncAction(() => dispatch(signOut()));
  const deletionAction = useAsyncAction(() => dispatch(deleteMyData()));

  const items: MenuItem[] = [
    {
      icon: { name: 'lock-closed-outline', color: 'indigo' },
      title: t('privacy.title'),
      onPress: () => navigation.navigate('Privacy'),
    },
    {
      icon: { name: 'log-out-outline', color: 'amber' },
      title: t('profile.signOut.title'),
      subtitle: t('profile.signOut.summary'),
      onPress: () => setOpenDialog('signOut'),
    },
    {
      icon: { name: 'trash-outline', color: 'red' },
      title: t('profile.deletion.title'),
      subtitle: t('profile.deletion.summary'),
      onPress: () => setOpenDialog('deletion'),
    },
  ];

  const dialogs = (
    <>
      <ConfirmDialog
        isVisible={openDialog === 'signOut'}
        title={t('profile.signOut.question')}
        message={t(
          hasPendingChanges ? 'profile.signOut.pendingMessage' : 'profile.signOut.message',
        )}
        confirmLabel={t('profile.signOut.title')}
        onConfirm={signOutAction.run}
        onClose={() => setOpenDialog(null)}
      />
      <ConfirmDialog
        isVisible={openDialog === 'deletion'}
        title={t('profile.deletion.question')}
        message={t(role === 'staff' ? 'profile.deletion.staffMessage' : 'profile.deletion.message')}
        confirmLabel={t('profile.deletion.confirm')}
        isDestructive
        onConfirm={deletionAction.run}
        onClose={() => setOpenDialog(null)}
      />
    </>
  );

  return { items, dialogs };
}
