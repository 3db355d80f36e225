import { randomUUID } from 'node:crypto';
import { createPayLedger } from '@/domain/pay/ledger';
import { jobLogSchema } from '@/domain/records/jobLog';
import { createI18n } from '@/locales/createI18n';
import rateTables from '@/server/starter/rate-tables.json';
import { FORMATTERS } from '@/utils/formatter';

const BIRTH_DATE = '2009-05-10';

/** A job at ₪40 an hour from June 2026. Each shift defaults to 16:00–21:00. */
export function createEvidenceSource({
  shifts = [],
  monthChecks = [],
  employer = 'Corner Café',
  language = 'en',
}) {
  const workplaceId = randomUUID();
  const createRecord = (content) => ({
    id: randomUUID(),
    writeId: randomUUID(),
    updatedAt: '2026-08-15T12:00:00Z',
    workplaceId,
    ...content,
  });
  const log = jobLogSchema.parse({
    workplace: createRecord({
      id: workplaceId,
      employer,
      type: 'food',
      status: 'active',
      startDate: '2026-06-01',
      hourlyWage: 40,
      travelPerDay: 0,
    }),
    shifts: shifts.map((shift) =>
      createRecord({ start: '16:00', end: '21:00', breakMin: 0, ...shift }),
    ),
    leaves: [],
    monthChecks: monthChecks.map((check) => createRecord({ computedGross: 0, ...check })),
    settlement: null,
  });
  return {
    log,
    ledger: createPayLedger({ log, birthDate: BIRTH_DATE, rateTables }),
    birthDate: BIRTH_DATE,
    today: '2026-09-01',
    t: createI18n(language).t,
    formatter: FORMATTERS[language],
  };
}
