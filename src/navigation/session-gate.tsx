import {useSession} from '../hooks/use-session';
import {SignInFlow} from '../screens/auth/sign-in-flow';
import {FirstSyncScreen} from '../screens/startup/first-sync.screen';
import {SplashScreen} from '../screens/startup/splash.screen';
import {NoStoreScreen} from '../screens/stores/no-store.screen';
import {DrawerNavigator} from './drawer.navigator';
import {StoreScope} from './store-scope';

/** Chooses what fills the window. Each check is a gate before the store's screens. */
export function SessionGate() {
  const status = useSession(session => session.status);
  const hasStore = useSession(session => session.memberships.length > 0);
  const isStoreOpen = useSession(session => session.activeStore !== null);
  const context = useSession(session => session.activeStore?.context);

  if (status === 'starting') {
    return <SplashScreen />;
  }
  if (status === 'signedOut') {
    return <SignInFlow />;
  }
  if (!hasStore) {
    return <NoStoreScreen />;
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
