import { expect, test } from './support/fixtures';

test('the harness records a console error', async ({ page, problems }) => {
  await page.evaluate(() => console.error('Sentinel error'));
  expect(problems.splice(0)).toEqual([expect.stringContaining('Sentinel error')]);
});
