import type {BackendSession} from './backend';

export type RequestName =
  | 'callFunction'
  | 'createDocuments'
  | 'readDocument'
  | 'queryRecords'
  | 'countRecords'
  | 'readPack';

export type RequestInterceptor = <Result>(
  send: () => Promise<Result>,
  requestName: RequestName,
) => Promise<Result>;

/** Returns `session` with each data request passed through `intercept`. */
export function interceptRequests(
  session: BackendSession,
  intercept: RequestInterceptor,
): BackendSession {
  return {
    ...session,
    callFunction: (name, request) =>
      intercept(() => session.callFunction(name, request), 'callFunction'),
    createDocuments: documents =>
      intercept(() => session.createDocuments(documents), 'createDocuments'),
    readDocument: (key, id) =>
      intercept(() => session.readDocument(key, id), 'readDocument'),
    queryRecords: (query, limit) =>
      intercept(() => session.queryRecords(query, limit), 'queryRecords'),
    countRecords: query =>
      intercept(() => session.countRecords(query), 'countRecords'),
    readPack: (key, packIndex) =>
      intercept(() => session.readPack(key, packIndex), 'readPack'),
  };
}
