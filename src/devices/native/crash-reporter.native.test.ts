import * as Sentry from '@sentry/react-native';
import {createCrashReporter} from './crash-reporter';

// The real SDK runs. Only fetch is replaced, so no request leaves the process.
const DSN = 'https://key@sentry.invalid/1';
const CUSTOMER = {name: 'Pelanggan Rahasia', phone: '+6281234567890'};
const CUSTOMER_PATTERN = /Pelanggan|Rahasia|81234567890/;
const MESSAGE = `Cannot save ${CUSTOMER.name} (${CUSTOMER.phone})`;
const BUNDLE_FRAME = '    at saveSale (address at index.android.bundle:1:4242)';

const fetchMock = jest.fn();
let crashReporter;

function createError(message, properties = {}) {
  const stack = `Error: ${message}\n${BUNDLE_FRAME}`;
  return Object.assign(new Error(message), {stack, ...properties});
}

async function getSentBodies() {
  await Sentry.flush();
  return fetchMock.mock.calls.map(([, {body}]) => String(body));
}

async function getSentEvents() {
  const bodies = await getSentBodies();
  return bodies.map(body => JSON.parse(body.trim().split('\n').at(-1)));
}

beforeAll(() => {
  Object.assign(globalThis, {__DEV__: false, fetch: fetchMock});
  ErrorUtils.setGlobalHandler(() => {});
});

beforeEach(() => {
  fetchMock.mockReset().mockImplementation(async () => new Response('{}'));
  crashReporter = createCrashReporter(DSN);
  crashReporter.setStoreId('store-1');
});

test.each([
  ['the message', createError(MESSAGE)],
  ['a cause', createError('Push failed', {cause: createError(MESSAGE)})],
  ['a property', createError('Push failed', {params: CUSTOMER})],
  ['the name', createError('Push failed', {name: CUSTOMER.name})],
  ['the code', createError('Push failed', {code: CUSTOMER.phone})],
  [
    'a message line that resembles a frame',
    createError(`Bad note\n    at ${CUSTOMER.name} (${CUSTOMER.phone}:1:1)`),
  ],
  ['a thrown string', MESSAGE],
  ['a thrown object', {...CUSTOMER, [CUSTOMER.name]: 1}],
])('customer data in %s does not leave the phone', async (_location, error) => {
  crashReporter.reportError(error, 'sync');
  expect(await getSentBodies()).toEqual([
    expect.not.stringMatching(CUSTOMER_PATTERN),
  ]);
});

test('customer data in the scope does not leave the phone', async () => {
  Sentry.withScope(scope => {
    scope
      .setUser({username: CUSTOMER.name})
      .setExtras(CUSTOMER)
      .setTags(CUSTOMER)
      .addBreadcrumb({message: MESSAGE});
    crashReporter.reportError(createError('Push failed'), 'sync');
  });
  expect(await getSentBodies()).toEqual([
    expect.not.stringMatching(CUSTOMER_PATTERN),
  ]);
});

test('an unhandled error is reported without its message', async () => {
  await ErrorUtils.getGlobalHandler()(createError(MESSAGE), true);
  expect(await getSentEvents()).toMatchObject([
    {level: 'fatal', exception: {values: [{value: '(message removed)'}]}},
  ]);
});

test('a report keeps the store id, source, error code and stack', async () => {
  const error = createError(MESSAGE, {code: 'WRITE_FAILED'});
  crashReporter.reportError(error, 'printer');
  const [event] = await getSentEvents();
  expect(event.tags).toMatchObject({storeId: 'store-1', source: 'printer'});
  expect(event.exception.values).toMatchObject([
    {value: 'WRITE_FAILED', stacktrace: {frames: [{function: 'saveSale'}]}},
  ]);
});

test('a report has no store id after it is cleared', async () => {
  crashReporter.setStoreId(null);
  crashReporter.reportError(createError('Render failed'), 'screen');
  const [event] = await getSentEvents();
  expect(event.tags).not.toHaveProperty('storeId');
});

test('a report made while Sentry is unreachable is never resent', async () => {
  fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
  crashReporter.reportError(createError('Offline'), 'sync');
  await Sentry.flush();
  fetchMock.mockClear();

  crashReporter.reportError(createError('Online'), 'printer');
  expect(await getSentEvents()).toMatchObject([{tags: {source: 'printer'}}]);
});
