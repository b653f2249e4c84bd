import type {AppSettings} from '../../src/models/app-settings.model';

export interface DevConfig {
  settings: AppSettings;
  /** Names the browser's databases, so that new emulator data starts with empty phones. */
  dataSetId: string;
  mailUrl: string;
}

/** Reads the JSON that `npm run dev` and Playwright put in VITE_DEV_CONFIG. */
export function readDevConfig(): DevConfig {
  const json: string | undefined = import.meta.env.VITE_DEV_CONFIG;
  if (!json) {
    throw new Error(
      'VITE_DEV_CONFIG is not set. Start the app with `npm run dev`.',
    );
  }
  return JSON.parse(json);
}
