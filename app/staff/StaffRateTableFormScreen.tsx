import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '@/components/common/MissingRecordScreen';
import { RateTableEditor } from '@/components/rates/RateTableEditor';
import type { ScreenProps } from '@/constants/routes';
import { sortNewestFirst } from '@/domain/rateTables/tableStatus';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectRateTables } from '@/store/caches/cachesSlice';

export function StaffRateTableFormScreen({
  route: { params },
}: ScreenProps<'StaffRateTableForm'>): ReactNode {
  const { t } = useTranslation();
  const tables = useAppSelector(selectRateTables);
  // Read once, so that a cache refresh cannot close the editor over unsaved figures.
  const [table] = useState(() =>
    params ? tables.find(({ id }) => id === params.rateTableId) : sortNewestFirst(tables).at(0),
  );
  const title = t(params ? 'rates.editTitle' : 'rates.newTitle');

  if (!table) {
    return <MissingRecordScreen title={title} />;
  }
  return <RateTableEditor title={title} table={table} isNew={!params} />;
}
