import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import {
  CALLABLES,
  type ApiRequest,
  type ApiResponse,
  type CallableName,
  type Refusal,
} from '../../src/models/api.model';
import {AppError} from '../../src/utils/app-error';
import {authenticateCaller, type Caller} from './auth/caller';
import {REGION} from './settings';

const STATUS_BY_REFUSAL_CODE: Record<string, FunctionsErrorCode> = {
  invalidRequest: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  permissionDenied: 'permission-denied',
  rateLimited: 'resource-exhausted',
};

type Handler<Name extends CallableName, Context> = (
  request: ApiRequest<Name>,
  context: Context,
) => Promise<ApiResponse<Name>>;

function parseRequest<Name extends CallableName>(
  name: Name,
  data: unknown,
): ApiRequest<Name> {
  const result = CALLABLES[name].request.safeParse(data);
  if (!result.success) {
    const field = result.error.issues[0]?.path.join('.') ?? '';
    throw new AppError('invalidRequest', `${name}: invalid field "${field}"`, {
      field,
    });
  }
  return result.data as ApiRequest<Name>;
}

function toHttpsError({code, message, params}: AppError): HttpsError {
  const details: Refusal = {code, params};
  const status = STATUS_BY_REFUSAL_CODE[code] ?? 'failed-precondition';
  return new HttpsError(status, message, details);
}

function createCallable<Name extends CallableName, Context>(
  name: Name,
  getContext: (request: CallableRequest) => Context | Promise<Context>,
  handler: Handler<Name, Context>,
  options: CallableOptions,
) {
  return onCall({region: REGION, ...options}, async request => {
    try {
      const context = await getContext(request);
      return await handler(parseRequest(name, request.data), context);
    } catch (error) {
      throw error instanceof AppError ? toHttpsError(error) : error;
    }
  });
}

// Google's front end appends the peer's address; a client can forge the
// entries before it, and `rawRequest.ip` is the first of those.
function getIpAddress({rawRequest}: CallableRequest): string {
  const forwardedFor = rawRequest.get('x-forwarded-for') ?? '';
  return forwardedFor.split(',').at(-1)?.trim() ?? '';
}

/** Defines a callable for signed-in callers. `handler` refuses by throwing an `AppError`. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  handler: Handler<Name, Caller>,
  options: CallableOptions = {},
) {
  return createCallable(name, authenticateCaller, handler, options);
}

/** Defines a callable that needs no session. `handler` receives the caller's IP address. */
export function definePublicCallable<Name extends CallableName>(
  name: Name,
  handler: Handler<Name, string>,
  options: CallableOptions = {},
) {
  return createCallable(name, getIpAddress, handler, options);
}
