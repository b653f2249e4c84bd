import {format} from 'node:util';
import {
  act,
  cleanup,
  configure,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {Profiler} from 'react';
import {createMemoryServer} from '../../dev/backend/memory-server';
import type {NodePhone} from '../../dev/node-phone/node-phone';
import {
  createShop,
  type Shop,
  type ShopOptions,
} from '../../dev/node-phone/shop';
import {AppProviders} from '../../src/app-providers';
import {setLanguage} from '../../src/features/session.slice';
import {AppHeader} from '../../src/navigation/components/app-header';
import {DrawerContent} from '../../src/navigation/components/drawer-content';
import {RuntimeRoot} from '../../src/navigation/runtime-root';
import {TAB_ICONS} from '../../src/navigation/tab-icons';
import type {AppNavigation, RouteName} from '../../src/navigation/types';
import {createReduxStore} from '../../src/store';
import {logBareStrings} from './bare-strings';
import './native-styles';

const openShops: Shop[] = [];
const consoleErrors: string[] = [];

// A busy machine needs more than the default second.
configure({asyncUtilTimeout: 15_000});

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation((...values) => {
    // Storage reads and sync settle on real timers, outside `act`.
    if (!String(values[0]).includes('not wrapped in act')) {
      consoleErrors.push(format(...values));
    }
  });
});

afterEach(async () => {
  cleanup();
  await Promise.all(openShops.splice(0).map(shop => shop.close()));
  expect(takeConsoleErrors()).toEqual([]);
});

/** Returns and forgets the errors logged so far. Any that remain fail the test. */
export function takeConsoleErrors(): string[] {
  return consoleErrors.splice(0);
}

/** Creates an owner and their store on an in-memory server, for one test. */
export async function createTestShop(options?: ShopOptions) {
  const server = createMemoryServer();
  const shop = await createShop(server, options);
  openShops.push(shop);
  return {...shop, server};
}

async function saveEnglishPreference({devices}: NodePhone) {
  const {store, persistor} = createReduxStore(devices);
  await waitFor(() => expect(persistor.getState().bootstrapped).toBe(true), {
    interval: 1,
  });
  store.dispatch(setLanguage('en'));
  await persistor.flush();
}

/** Renders the whole app on `phone`, in English. */
export async function renderApp(phone: NodePhone): Promise<void> {
  await saveEnglishPreference(phone);
  render(
    <AppProviders devices={phone.devices}>
      <Profiler id="app" onRender={logBareStrings}>
        <RuntimeRoot runtime={phone.runtime} />
      </Profiler>
    </AppProviders>,
  );
  await waitFor(() => screen.UNSAFE_getByType(RuntimeRoot));
}

export async function openScreen(
  name: RouteName,
  params?: object,
): Promise<void> {
  const navigation: AppNavigation = screen.UNSAFE_getAllByType(AppHeader).at(-1)
    .props.navigation;
  await act(async () => {
    if (name in TAB_ICONS) {
      navigation.popTo('Tabs', {screen: name, params});
    } else {
      navigation.navigate(name, params);
    }
  });
}

export async function renderScreen(
  phone: NodePhone,
  name: RouteName,
  params?: object,
): Promise<void> {
  await renderApp(phone);
  await openScreen(name, params);
}

/** The drawer is revealed by an animation, so in Jest `screen` queries never see it. */
export function queryDrawerText(text: string | RegExp) {
  return within(screen.UNSAFE_getByType(DrawerContent)).queryByText(text, {
    includeHiddenElements: true,
  });
}
