import type {Access} from '../models/access.model';
import {listStackRoutes} from './permitted-routes';
import {DRAWER_GROUPS, type DrawerConditions} from './route-definition';

/** Returns the drawer's groups that have an item for this person. */
export function listDrawerSections(
  access: Access,
  conditions: DrawerConditions,
) {
  const items = listStackRoutes(access)
    .flatMap(({name, title, drawer}) =>
      drawer ? [{name, title, ...drawer}] : [],
    )
    .filter(item => item.isVisible?.(conditions) ?? true);
  return DRAWER_GROUPS.map(group => ({
    group,
    items: items.filter(item => item.group === group),
  })).filter(section => section.items.length > 0);
}
