import { editTermHistory, removeTermChange } from '@/domain/jobs/termHistory';
import { TODAY } from './logTestUtils';

/** `start` is [wage, travel], and each of `changes` is [from, wage, travel]. */
function createHistory(start, ...changes) {
  return {
    hourlyWage: start[0],
    travelPerDay: start[1],
    termChanges: changes.map(([from, hourlyWage, travelPerDay]) => ({
      from,
      hourlyWage,
      travelPerDay,
    })),
  };
}

function editTerms(history, [hourlyWage, travelPerDay], changeDate) {
  return editTermHistory(history, { hourlyWage, travelPerDay }, { today: TODAY, changeDate });
}

describe('a change from a date', () => {
  test('keeps the earlier terms', () => {
    expect(editTerms(createHistory([32, 10]), [35, 10], '2026-12-01')).toEqual(
      createHistory([32, 10], ['2026-12-01', 35, 10]),
    );
  });

  test('replaces a change with the same date', () => {
    const history = createHistory([32, 10], ['2026-12-01', 35, 10]);
    expect(editTerms(history, [36, 10], '2026-12-01')).toEqual(
      createHistory([32, 10], ['2026-12-01', 36, 10]),
    );
  });

  test('to travel pay neither backdates a later raise nor is reverted by it', () => {
    const history = createHistory([32, 10], ['2026-12-01', 35, 10]);
    expect(editTerms(history, [35, 12], '2026-09-01')).toEqual(
      createHistory([32, 10], ['2026-09-01', 32, 12], ['2026-12-01', 35, 12]),
    );
  });

  test('holds only until the next change of the same field', () => {
    const history = createHistory([32, 10], ['2026-12-01', 35, 10]);
    expect(editTerms(history, [33, 10], '2026-09-01')).toEqual(
      createHistory([32, 10], ['2026-09-01', 33, 10], ['2026-12-01', 35, 10]),
    );
  });
});

describe('a correction', () => {
  test('replaces the starting terms when nothing has changed since', () => {
    expect(editTerms(createHistory([23, 10]), [32, 10], null)).toEqual(createHistory([32, 10]));
  });

  test('replaces only the wage in force today', () => {
    const history = createHistory([32, 10], ['2026-12-01', 53, 10], ['2027-04-01', 38, 10]);
    expect(editTerms(history, [35, 10], null)).toEqual(
      createHistory([32, 10], ['2026-12-01', 35, 10], ['2027-04-01', 38, 10]),
    );
  });

  test('reaches back past a change of the other field', () => {
    const history = createHistory([23, 10], ['2026-12-01', 23, 12]);
    expect(editTerms(history, [32, 12], null)).toEqual(
      createHistory([32, 10], ['2026-12-01', 32, 12]),
    );
  });
});

test('unedited terms leave the history as it is', () => {
  const history = createHistory([32, 10], ['2026-12-01', 35, 10]);
  expect(editTerms(history, [35, 10], '2026-09-01')).toEqual(history);
});

test('removing a raise also removes it from a later change of travel pay', () => {
  const history = createHistory([32, 10], ['2026-09-01', 35, 10], ['2026-12-01', 35, 12]);
  expect(removeTermChange(history, '2026-09-01')).toEqual(
    createHistory([32, 10], ['2026-12-01', 32, 12]),
  );
});
