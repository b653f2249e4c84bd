import * as Sentry from '@sentry/react-native';
import {Platform} from 'react-native';
import {name, version} from '../../../app.json';
import type {CrashReporter} from '../crash-reporter';
import {scrubEvent} from './scrub-event';

/** Also installs the handlers for unhandled errors and rejections. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      release: `${name}@${version}`,
      initialScope: {tags: {osVersion: `${Platform.OS} ${Platform.Version}`}},
      // The native SDK stores events while offline and bypasses beforeSend.
      enableNative: false,
      enableNativeNagger: false,
      enableAutoSessionTracking: false,
      maxBreadcrumbs: 0,
      sendClientReports: false,
      sendDefaultPii: false,
      beforeSend: (event, hint) => scrubEvent(event, hint.originalException),
    });
  }
  return {
    reportError(error, source) {
      Sentry.captureException(error, {tags: {source}});
    },
    setStoreId(storeId) {
      Sentry.setTag('storeId', storeId ?? undefined);
    },
  };
}
