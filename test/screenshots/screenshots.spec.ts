import { test } from '../browser/support/fixtures';
import { ALL_TOURS } from '../browser/tours/allTours';
import { BROWSER_LOCALES, createTourContext, setColorScheme } from '../browser/tours/tour';

const OUTPUT_DIRECTORY = 'dist/screenshots';
const README_DIRECTORY = 'docs/screenshots';
const README_SCREENSHOTS = [
  'home.en.light.390',
  'payslip.en.light.390',
  'end-of-work-review.en.dark.390',
  'hours.he.light.390',
];
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 768, height: 1024 },
  { width: 390, height: 844 },
];

async function captureScreen(page, screenName, language) {
  for (const colorScheme of ['dark', 'light']) {
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await setColorScheme(page, colorScheme);
      const fileName = [screenName, language, colorScheme, viewport.width].join('.');
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png` });
      if (README_SCREENSHOTS.includes(fileName)) {
        await page.screenshot({ path: `${README_DIRECTORY}/${screenName}.png` });
      }
    }
  }
}

for (const [language, locale] of Object.entries(BROWSER_LOCALES)) {
  test.describe(locale, () => {
    test.use({ locale, hasOwnBackend: true });

    for (const [tourName, runTour] of Object.entries(ALL_TOURS)) {
      test(tourName, ({ page, backend }) =>
        runTour(
          createTourContext(page, backend, language, (screenName) =>
            captureScreen(page, screenName, language),
          ),
        ),
      );
    }
  });
}
