import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type {ParseKeys} from 'i18next';
import type {ReactNode} from 'react';
import type {IconName} from '../components';
import type {indonesianMessages} from '../locales/id';
import type {Permission} from '../models/access.model';
import type {StoreSettings} from '../models/settings.model';

type Namespace = keyof typeof indonesianMessages;
/** A translation key with its namespace, such as `customers:title`. */
export type MessageKey = {
  [Name in Namespace]: `${Name}:${ParseKeys<Name>}`;
}[Namespace];

export const DRAWER_GROUPS = ['selling', 'stock', 'money', 'manage'] as const;
export type DrawerGroup = (typeof DRAWER_GROUPS)[number];

export interface DrawerConditions {
  settings: StoreSettings;
  storeCount: number;
}

export interface DrawerEntry {
  group: DrawerGroup;
  icon: IconName;
  /** A condition beyond the route's permission. */
  isVisible?(conditions: DrawerConditions): boolean;
}

export interface RouteDefinition {
  /** Metro inlines requires, so the screen's module is evaluated on this call. */
  getScreen(): (props: never) => ReactNode;
  title: MessageKey;
  /** Without it the route is not registered. Omit it to admit every member. */
  permission?: Permission;
  /** Lists the route in the drawer. Only for routes that need no params. */
  drawer?: DrawerEntry;
  /** Ignored for tabs. */
  options?: NativeStackNavigationOptions;
}

export type Routes<ParamList> = {[Name in keyof ParamList]?: RouteDefinition};
