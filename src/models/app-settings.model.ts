import * as z from 'zod';

const DEFAULT_FUNCTIONS_REGION = 'asia-southeast2';

export interface EmulatorAddress {
  host: string;
  port: number;
}

export interface AppSettings {
  firebase: {apiKey: string; projectId: string; appId: string};
  functionsRegion: string;
  /** Set only by development entries. */
  emulators?: {
    auth: EmulatorAddress;
    firestore: EmulatorAddress;
    functions: EmulatorAddress;
  };
  /** Absent only in development entries, which report no crashes. */
  sentryDsn?: string;
}

export interface SettingProblem {
  name: string;
  reason: 'missing' | 'invalid';
}

export type AppSettingsResult =
  | {success: true; settings: AppSettings}
  | {success: false; problems: SettingProblem[]};

const environmentSchema = z.object({
  FIREBASE_API_KEY: z.string(),
  FIREBASE_PROJECT_ID: z.string().regex(/^[a-z][a-z0-9-]+$/),
  FIREBASE_APP_ID: z.string(),
  FIREBASE_FUNCTIONS_REGION: z
    .string()
    .regex(/^[a-z]+-[a-z]+\d+$/)
    .default(DEFAULT_FUNCTIONS_REGION),
  SENTRY_DSN: z.string().regex(/^https?:\/\/\w+@[^/\s]+\/\S*\d$/),
});

/** Parses the values of `.env`. A blank value counts as missing. */
export function parseAppSettings(
  environment: Record<string, string | undefined>,
): AppSettingsResult {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  );
  const {success, data, error} = environmentSchema.safeParse(values);
  if (!success) {
    const problems = error.issues.map((issue): SettingProblem => {
      const name = String(issue.path[0]);
      return {name, reason: values[name] ? 'invalid' : 'missing'};
    });
    return {success: false, problems};
  }
  return {
    success: true,
    settings: {
      firebase: {
        apiKey: data.FIREBASE_API_KEY,
        projectId: data.FIREBASE_PROJECT_ID,
        appId: data.FIREBASE_APP_ID,
      },
      functionsRegion: data.FIREBASE_FUNCTIONS_REGION,
      sentryDsn: data.SENTRY_DSN,
    },
  };
}
