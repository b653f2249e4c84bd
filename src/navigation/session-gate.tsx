import {useSession} from '../hooks/use-session';
import {SignInFlow} from '../screens/auth/sign-in-flow';
import {LockScreen} from '../screens/lock/lock.screen';
import {RequiredPinScreen} from '../screens/lock/required-pin.screen';
import {FirstSyncScreen} from '../screens/startup/first-sync.screen';
import {SplashScreen} from '../screens/startup/splash.screen';
import {NoStoreScreen} from '../screens/stores/no-store.screen';
import type {SessionSnapshot} from '../services/session/session.types';
import {DrawerNavigator} from './drawer.navigator';
import {StoreScope} from './store-scope';

function isPinMissing({accounts, activeAccount}: SessionSnapshot): boolean {
  return (
    accounts.length > 1 && !activeAccount?.isOwner && !activeAccount?.hasPin
  );
}

/** Chooses what fills the window. Each check is a gate before the store's screens. */
export function SessionGate() {
  const status = useSession(session => session.status);
  const hasAccounts = useSession(session => session.accounts.length > 0);
  const needsPin = useSession(isPinMissing);
  const hasStore = useSession(session => session.memberships.length > 0);
  const isStoreOpen = useSession(session => session.activeStore !== null);
  const context = useSession(session => session.activeStore?.context);

  if (status === 'starting') {
    return <SplashScreen />;
  }
  if (status === 'signedOut') {
    return hasAccounts ? <LockScreen /> : <SignInFlow />;
  }
  if (!hasStore) {
    return <NoStoreScreen />;
  }
  if (needsPin) {
    return <RequiredPinScreen />;
  }
  if (!context) {
    return isStoreOpen ? <FirstSyncScreen /> : <SplashScreen />;
  }
  return (
    <StoreScope context={context}>
      <DrawerNavigator />
    </StoreScope>
  );
}
