import type {ReactNode} from 'react';
import type {NodePhone} from '../../dev/node-phone/node-phone';
import {ROUTES} from '../../src/navigation/routes';
import {renderScreen} from './render-app';

afterEach(() => {
  delete ROUTES.TestScreen;
});

/** Pushes a component that is no route of the app, for testing hooks and sheets. */
export async function renderTestScreen(
  phone: NodePhone,
  Screen: () => ReactNode,
): Promise<void> {
  ROUTES.TestScreen = {getScreen: () => Screen, title: 'common:appName'};
  await renderScreen(phone, 'TestScreen');
}
