import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { selectLostEdits } from '@/store/sync/syncSelectors';
import { dismissLostEdit } from '@/store/sync/syncThunks';
import { describeChange } from './describeChange';

/** Tells the user about each edit that lost to a newer one, until they dismiss it. */
export function LostEditNotices(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const dispatch = useAppDispatch();
  const lostEdits = useAppSelector(selectLostEdits);
  const dismissal = useAsyncAction((recordId: string) => dispatch(dismissLostEdit(recordId)));

  return lostEdits.map((edit) => (
    <Banner
      key={edit.record.id}
      tone="warning"
      title={t('backup.lostEdit')}
      message={describeChange(edit, t, formatter)}
      action={{ label: t('backup.dismiss'), onPress: () => dismissal.run(edit.record.id) }}
    />
  ));
}
