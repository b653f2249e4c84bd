import {inMemoryPersistence} from 'firebase/auth';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {createFirebaseBackend} from '../../src/sync/firebase/firebase-backend';

const REQUEST = {email: 'owner@example.com', language: 'en'};

let handleRequest;
let session;
const server = createServer((request, response) =>
  handleRequest(request, response),
);

function replyWithError(statusCode, error) {
  handleRequest = (_request, response) =>
    response.writeHead(statusCode).end(JSON.stringify({error}));
}

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = {host: '127.0.0.1', port: server.address().port};
  const settings = {
    firebase: {apiKey: 'key', projectId: 'demo-test', appId: 'app'},
    functionsRegion: 'asia-southeast2',
    emulators: {auth: address, firestore: address, functions: address},
  };
  const authStorage = {
    namespace: 'test',
    loadPersistence: async () => inMemoryPersistence,
  };
  session = createFirebaseBackend(settings, authStorage).openSession(
    REQUEST.email,
  );
});

afterEach(() => jest.useRealTimers());

afterAll(async () => {
  await session.close();
  server.close().closeAllConnections();
});

test('a dropped connection is noConnection', async () => {
  handleRequest = request => request.socket.destroy();

  await expect(
    session.callFunction('requestCode', REQUEST),
  ).rejects.toMatchObject({code: 'noConnection'});
});

test('a server that never replies is noConnection after 30 seconds', async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  handleRequest = () => jest.advanceTimersByTime(30_000);

  await expect(
    session.callFunction('requestCode', REQUEST),
  ).rejects.toMatchObject({code: 'noConnection'});
});

test('a crashed Function is serverError', async () => {
  replyWithError(500, {status: 'INTERNAL', message: 'INTERNAL'});

  await expect(
    session.callFunction('requestCode', REQUEST),
  ).rejects.toMatchObject({code: 'serverError'});
});

test('a refusal keeps its code and parameters', async () => {
  const details = {code: 'rateLimited', params: {retryAfterSeconds: 60}};
  replyWithError(429, {status: 'RESOURCE_EXHAUSTED', details});

  await expect(
    session.callFunction('requestCode', REQUEST),
  ).rejects.toMatchObject(details);
});

test('a request without a stored session is unauthenticated', async () => {
  await expect(session.createDocuments([])).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});
