import {SignInScreen} from '../../screens/auth/sign-in.screen';
import type {Routes} from '../route-definition';

export type AuthParamList = {
  SignIn: {email?: string} | undefined;
};

export const authRoutes: Routes<AuthParamList> = {
  SignIn: {
    getScreen: () => SignInScreen,
    title: 'auth:signIn.title',
    options: {headerShown: false},
  },
};
