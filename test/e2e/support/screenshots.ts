import path from 'node:path';
import type {Page} from '@playwright/test';
import type {Language} from '../../../src/models/common.model';

// The last variant is the one that journeys run in.
const VARIANTS = [
  {colorScheme: 'dark', language: 'id'},
  {colorScheme: 'light', language: 'en'},
] as const;

const ANIMATION_DURATION_MS = 400;

/** Saves the current screen in each variant, if SCREENSHOT_DIRECTORY is set. */
export async function saveScreenshots(page: Page, name: string): Promise<void> {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (!outputDirectory) {
    return;
  }
  for (const {colorScheme, language} of VARIANTS) {
    await page.emulateMedia({colorScheme});
    await page.evaluate(
      (value: Language) => window.phoneControls.previewLanguage(value),
      language,
    );
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({
      path: path.join(outputDirectory, `${name}-${colorScheme}.png`),
    });
  }
}
