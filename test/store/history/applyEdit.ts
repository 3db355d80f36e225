import type { Shift } from '@/domain/records/shift';
import { selectJobLogs } from '@/store/records/recordsSlice';
import { deleteRecord, removeJob, restoreRecord, saveRecord } from '@/store/records/recordThunks';
import type { AppThunk } from '@/store/types';
import {
  buildLeave,
  buildMonthCheck,
  buildSettlement,
  buildShift,
  SAMPLE_JOB,
} from '../support/sampleRecords';
import type { TestPhone } from '../support/testPhone';
import type { Edit } from './historySteps';

const lastDeletedShifts = new WeakMap<TestPhone, Shift>();
let editCount = 0;

/** Undefined when the phone has nothing to apply the edit to. Each edit has unique content. */
function createEditThunk(
  phone: TestPhone,
  { name, targetIndex }: Edit,
): AppThunk<Promise<unknown>> | undefined {
  const pickTarget = <Item>(items: Item[]): Item | undefined => items[targetIndex % items.length];
  // Sorted by content, since ids are random and a seed must reproduce its history.
  const log = pickTarget(
    phone
      .select(selectJobLogs)
      .toSorted((first, second) =>
        first.workplace.employer.localeCompare(second.workplace.employer),
      ),
  );
  const shift = pickTarget(
    phone.listShifts().toSorted((first, second) => first.note.localeCompare(second.note)),
  );
  const deletedShift = lastDeletedShifts.get(phone);
  const amount = ++editCount;
  const label = String(amount).padStart(9, '0');

  if (name === 'addJob' || !log) {
    return saveRecord('workplaces', { ...SAMPLE_JOB, employer: label });
  }
  const jobId = log.workplace.id;
  switch (name) {
    case 'editJob':
      return saveRecord('workplaces', { ...log.workplace, employer: label }, jobId);
    case 'removeJob':
      return removeJob(jobId);
    case 'addShift':
      return saveRecord('shifts', buildShift(jobId, { note: label }));
    case 'editShift':
      return shift && saveRecord('shifts', { ...shift, note: label }, shift.id);
    case 'deleteShift':
      if (shift) {
        lastDeletedShifts.set(phone, shift);
      }
      return shift && deleteRecord('shifts', shift.id);
    case 'undoDeletion':
      return deletedShift && restoreRecord('shifts', deletedShift);
    case 'addLeave':
      return saveRecord('leaves', buildLeave(jobId));
    case 'checkMonth':
      return saveRecord('monthChecks', buildMonthCheck(jobId, amount));
    case 'toggleSettlement':
      return log.settlement
        ? deleteRecord('settlements', log.settlement.id)
        : saveRecord('settlements', buildSettlement(jobId, amount));
  }
}

export async function applyEdit(phone: TestPhone, edit: Edit) {
  const thunk = createEditThunk(phone, edit);
  if (!thunk) {
    return;
  }
  if (edit.isWriteFailing) {
    phone.storage.failOn('setItem', 'records');
    await expect(phone.dispatch(thunk)).rejects.toMatchObject({ code: 'storage_failed' });
    phone.storage.clearFaults();
  } else {
    await phone.dispatch(thunk);
  }
}
