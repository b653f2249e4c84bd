import type {ComponentType} from 'react';
import {hasPermission} from '../domain/permissions';
import type {Access} from '../models/access.model';
import type {RouteDefinition} from './route-definition';
import {ROUTES} from './routes';
import {TAB_ICONS} from './tab-icons';
import type {RouteName, TabName} from './types';

export type NamedRoute<Name> = RouteDefinition & {name: Name};
export type StackRoute = NamedRoute<Exclude<RouteName, TabName>>;

function listRoutes<Name extends RouteName>(
  names: Name[],
  access: Access,
): NamedRoute<Name>[] {
  return names.flatMap(name => {
    const route: RouteDefinition | undefined = ROUTES[name];
    const isPermitted =
      !route?.permission || hasPermission(access, route.permission);
    return route && isPermitted ? [{...route, name}] : [];
  });
}

export function listTabRoutes(access: Access): NamedRoute<TabName>[] {
  return listRoutes(Object.keys(TAB_ICONS) as TabName[], access);
}

export function listStackRoutes(access: Access): StackRoute[] {
  const names = Object.keys(ROUTES).filter(name => !(name in TAB_ICONS));
  return listRoutes(names as StackRoute['name'][], access);
}

/** Owners start on the dashboard and cashiers at the till. */
export function getInitialTab(access: Access): TabName | undefined {
  const names = listTabRoutes(access).map(route => route.name);
  return access.role === 'cashier' && names.includes('Cashier')
    ? 'Cashier'
    : names[0];
}

/** Erases the screen's own `ScreenProps`, which its navigator supplies. */
export function loadScreen(route: RouteDefinition): ComponentType {
  return route.getScreen() as ComponentType;
}
