import {once} from 'node:events';
import {createServer} from 'node:http';
import {join} from 'node:path';
import {
  EMULATOR_HOST,
  getEmulatorAppSettings,
  getMailUrl,
  getWebPort,
} from '../../test/emulator/config';
import {ROOT_DIRECTORY} from '../../test/emulator/project-directory';
import type {DevConfig} from '../web/dev-config';

/** Serves the dev panel and the app's browser build. */
export async function startWebServer(
  dataSetId: string,
): Promise<{stop(): Promise<void>}> {
  const devConfig: DevConfig = {
    settings: getEmulatorAppSettings(),
    dataSetId,
    mailUrl: getMailUrl(),
  };
  process.env.VITE_DEV_CONFIG = JSON.stringify(devConfig);

  const httpServer = createServer();
  const {createServer: createViteServer} = await import('vite');
  const vite = await createViteServer({
    configFile: join(ROOT_DIRECTORY, 'vite.config.mjs'),
    logLevel: 'warn',
    clearScreen: false,
    // Outside middleware mode, Vite exits on SIGTERM before the data is saved.
    server: {middlewareMode: true, ws: {server: httpServer}},
  });
  httpServer.on('request', vite.middlewares);
  await once(httpServer.listen(getWebPort(), EMULATOR_HOST), 'listening');

  return {
    async stop() {
      httpServer.close().closeAllConnections();
      // Unloads the open tabs, so that none pushes a record after the export.
      vite.ws.send({type: 'full-reload'});
      await vite.close();
    },
  };
}
