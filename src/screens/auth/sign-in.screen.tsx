import type {ScreenProps} from '../../navigation/types';
import {SignInFlow} from './sign-in-flow';

/** Signs in from inside a store, to renew an ended session. */
export function SignInScreen({route, navigation}: ScreenProps<'SignIn'>) {
  return (
    <SignInFlow
      initialEmail={route.params?.email}
      onCancel={navigation.goBack}
      onSignedIn={() => navigation.popTo('Tabs')}
    />
  );
}
