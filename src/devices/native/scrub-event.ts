import type {ErrorEvent, Exception} from '@sentry/react-native';

const ERROR_TYPE_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
const ERROR_CODE_PATTERN = /^[A-Za-z_/.-]{1,64}$/;
const BUNDLE_FILE_NAMES = [
  'app:///index.android.bundle',
  'app:///main.jsbundle',
];

/** Returns a constant such as `permission-denied` or `WRITE_FAILED`. */
function getErrorCode(error: unknown): string | undefined {
  const code = error instanceof Error && 'code' in error && error.code;
  return typeof code === 'string' && ERROR_CODE_PATTERN.test(code)
    ? code
    : undefined;
}

function scrubException(exception: Exception, value: string): Exception {
  const {type = '', mechanism, stacktrace} = exception;
  // The stack parser can mistake a line of the message for a frame.
  const bundleFrames = (stacktrace?.frames ?? []).filter(frame =>
    BUNDLE_FILE_NAMES.includes(frame.filename ?? ''),
  );
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    value,
    mechanism: mechanism && {type: mechanism.type, handled: mechanism.handled},
    stacktrace: {
      frames: bundleFrames.map(frame => ({
        filename: frame.filename,
        function: frame.function,
        lineno: frame.lineno,
        colno: frame.colno,
        in_app: frame.in_app,
      })),
    },
  };
}

/**
 * Rebuilds `event` from allowed fields. No pattern can recognise a customer's
 * name, so every message is replaced by the code of `originalError`.
 */
export function scrubEvent(
  event: ErrorEvent,
  originalError: unknown,
): ErrorEvent {
  const value = getErrorCode(originalError) ?? '(message removed)';
  const {storeId, source, osVersion} = event.tags ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    tags: {storeId, source, osVersion},
    exception: {
      values: (event.exception?.values ?? [{}]).map(exception =>
        scrubException(exception, value),
      ),
    },
  };
}
