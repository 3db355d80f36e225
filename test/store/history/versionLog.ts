import { RECORD_KINDS, type RecordKind, type SyncedRecord } from '@/domain/records/recordKinds';
import { selectStoredRecords } from '@/store/records/recordsSlice';
import type { TestPhone } from '../support/testPhone';

/** One saved edit of a record. */
interface Version {
  /** The row as the user saved it. */
  savedRow: SyncedRecord;
  /** The row with its latest stamp, which differs from `savedRow` after a restamp. */
  stampedRow: SyncedRecord;
  /** True once a user has edited or deleted the record while looking at this version. */
  isSuperseded: boolean;
}

export function indexRows(rowsByKind: Record<RecordKind, SyncedRecord[]>) {
  return Object.fromEntries(
    RECORD_KINDS.flatMap((kind) => rowsByKind[kind]).map((row) => [row.id, row]),
  );
}

export function indexPhoneRows(phone: TestPhone) {
  return indexRows(phone.select(selectStoredRecords).rows);
}

/** The model: every version that any phone has saved, and which versions were edited again. */
export function createVersionLog() {
  const versionsByWriteId = new Map<string, Version>();
  let isEditing = false;

  return {
    /** Call after each launch, since a launch creates a new store. */
    observePhone(phone: TestPhone) {
      const { store } = phone;
      let previousRows = indexPhoneRows(phone);
      store.subscribe(() => {
        const rows = indexRows(selectStoredRecords(store.getState()).rows);
        for (const row of Object.values(rows).filter(
          ({ writeId }) => !versionsByWriteId.has(writeId),
        )) {
          const previousVersion = versionsByWriteId.get(previousRows[row.id]?.writeId);
          if (isEditing) {
            versionsByWriteId.set(row.writeId, {
              savedRow: row,
              stampedRow: row,
              isSuperseded: false,
            });
            if (previousVersion) {
              previousVersion.isSuperseded = true;
            }
          } else if (previousVersion) {
            previousVersion.stampedRow = row;
            versionsByWriteId.set(row.writeId, previousVersion);
          }
        }
        previousRows = rows;
      });
    },

    /** Rows that first appear during `applyEdit` are new versions. All others are restamps. */
    async recordEdit(applyEdit: () => Promise<void>) {
      isEditing = true;
      await applyEdit();
      isEditing = false;
    },

    /** For each record id, the versions that no user has replaced. One of them must win. */
    groupLatestVersions() {
      const groups: Record<string, Version[]> = {};
      for (const version of new Set(versionsByWriteId.values())) {
        if (!version.isSuperseded) {
          (groups[version.savedRow.id] ??= []).push(version);
        }
      }
      return groups;
    },
  };
}
