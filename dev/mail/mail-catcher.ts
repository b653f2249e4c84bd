import {once} from 'node:events';
import {createServer, type Server} from 'node:http';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';
import type {CaughtMail} from './caught-mail';

const HOST = '127.0.0.1';
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

function createSmtpServer(mails: CaughtMail[]): SMTPServer {
  return new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({username}, _session, callback) =>
      callback(null, {user: username}),
    async onData(stream, {envelope}, callback) {
      const {subject = '', text = ''} = await PostalMime.parse(
        await buffer(stream),
      );
      for (const {address} of envelope.rcptTo) {
        mails.unshift({
          id: mails.length,
          to: address,
          subject,
          text,
          receivedAt: Date.now(),
        });
      }
      callback();
    },
  });
}

function createListingServer(mails: CaughtMail[]): Server {
  return createServer((request, response) => {
    const url = new URL(request.url ?? '/', `http://${HOST}`);
    if (url.pathname !== '/messages') {
      response.writeHead(404).end();
      return;
    }
    const {origin = ''} = request.headers;
    if (LOOPBACK_ORIGIN.test(origin)) {
      response.setHeader('Access-Control-Allow-Origin', origin);
    }
    const to = url.searchParams.get('to');
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify(mails.filter(mail => !to || mail.to === to)));
  });
}

/** Accepts all mail on `smtpPort` and lists it at `/messages` on `httpPort`. */
export async function startMailCatcher(
  smtpPort: number,
  httpPort: number,
): Promise<{stop(): void}> {
  const mails: CaughtMail[] = [];
  const smtpServer = createSmtpServer(mails);
  const listingServer = createListingServer(mails);
  smtpServer.on('error', error =>
    console.warn(`Mail catcher: ${error.message}`),
  );
  await Promise.all([
    once(smtpServer.listen(smtpPort, HOST), 'listening'),
    once(listingServer.listen(httpPort, HOST), 'listening'),
  ]);
  return {
    stop() {
      smtpServer.close();
      listingServer.close().closeAllConnections();
    },
  };
}
