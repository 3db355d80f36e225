import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { ALL_TOURS } from './tours/allTours';
import { createTourContext, setColorScheme } from './tours/tour';

test.use({ hasOwnBackend: true });
test.slow();

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

for (const [tourName, runTour] of Object.entries(ALL_TOURS)) {
  test(`axe: no serious violation in ${tourName}, light or dark`, async ({ page, backend }) => {
    async function checkScreen(screenName) {
      for (const colorScheme of ['dark', 'light']) {
        await setColorScheme(page, colorScheme);
        expect.soft(await listSeriousViolations(page), `${screenName}, ${colorScheme}`).toEqual([]);
      }
    }
    await runTour(createTourContext(page, backend, 'en', checkScreen));
  });
}
