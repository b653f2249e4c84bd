import {parseAppSettings} from './app-settings.model';

const ENVIRONMENT = {
  FIREBASE_API_KEY: ' key ',
  FIREBASE_PROJECT_ID: 'demo-lacinota',
  FIREBASE_APP_ID: '1:2:web:3',
  FIREBASE_FUNCTIONS_REGION: '',
  SENTRY_DSN: 'https://key@sentry.invalid/1',
};

test('trims values and defaults the region to Jakarta', () => {
  expect(parseAppSettings(ENVIRONMENT).settings).toEqual({
    firebase: {apiKey: 'key', projectId: 'demo-lacinota', appId: '1:2:web:3'},
    functionsRegion: 'asia-southeast2',
    sentryDsn: 'https://key@sentry.invalid/1',
  });
});

test('names each missing or invalid setting', () => {
  const {problems} = parseAppSettings({
    ...ENVIRONMENT,
    FIREBASE_API_KEY: undefined,
    FIREBASE_APP_ID: '  ',
    SENTRY_DSN: 'sentry.invalid',
  });
  expect(problems).toEqual([
    {name: 'FIREBASE_API_KEY', reason: 'missing'},
    {name: 'FIREBASE_APP_ID', reason: 'missing'},
    {name: 'SENTRY_DSN', reason: 'invalid'},
  ]);
});
