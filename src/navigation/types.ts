import type {NavigatorScreenParams, RouteProp} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {RouteParamList} from './routes';

export type RouteName = keyof RouteParamList;
export type TabName =
  'Dashboard' | 'Cashier' | 'Transactions' | 'Products' | 'Reports';

export type TabParamList = Pick<RouteParamList, TabName>;
export type StackParamList = Omit<RouteParamList, TabName> & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

/** Open a tab from any screen with `popTo('Tabs', {screen: 'Cashier'})`. */
export type AppNavigation = NativeStackNavigationProp<StackParamList>;

export interface ScreenProps<Name extends RouteName> {
  route: RouteProp<RouteParamList, Name>;
  navigation: AppNavigation;
}
