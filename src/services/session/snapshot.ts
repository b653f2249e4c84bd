import {dequal} from 'dequal/lite';
import type {Membership} from '../../models/member.model';
import {SETTINGS_ID} from '../../models/settings.model';
import {TABLES} from '../../storage/tables';
import type {PhoneSession} from './phone-session';
import {
  findAccount,
  findCurrentMembership,
  isOwnerAccount,
  type StoredAccount,
} from './session-state';
import type {Account, ActiveStore, SessionSnapshot} from './session.types';
import {NO_SIGN_IN_WAIT} from './sign-in';

export const STARTING_SNAPSHOT: SessionSnapshot = {
  status: 'starting',
  accounts: [],
  activeAccount: null,
  memberships: [],
  hasFormerStores: false,
  activeStore: null,
  signInRetryAt: NO_SIGN_IN_WAIT,
};

function reuseIfEqual<Value>(
  next: Value,
  previous: readonly (Value | undefined)[],
): Value {
  return previous.find(candidate => dequal(candidate, next)) ?? next;
}

function reuseItems<Item>(
  next: readonly Item[],
  previous: readonly Item[],
): readonly Item[] {
  return reuseIfEqual<readonly Item[]>(
    next.map(item => reuseIfEqual(item, previous)),
    [previous],
  );
}

function reuseIfShallowEqual<Value extends object>(
  next: Value,
  previous: Value | null,
): Value {
  const keys = Object.keys(next) as (keyof Value)[];
  return previous && keys.every(key => next[key] === previous[key])
    ? previous
    : next;
}

function toAccount(account: StoredAccount): Account {
  return {
    userId: account.userId,
    email: account.email,
    name: findCurrentMembership(account)?.displayName ?? account.email,
    isOwner: isOwnerAccount(account),
    hasPin: account.pin !== undefined,
  };
}

/** An open store knows of a rename before the next check-in does. */
function applyLocalName(
  phone: PhoneSession,
  membership: Membership,
): Membership {
  const view = phone.stores.get(membership.storeId)?.context.view;
  const name = view?.getTable(TABLES.settings).get(SETTINGS_ID)?.name;
  return name ? {...membership, storeName: name} : membership;
}

function createActiveStore(
  phone: PhoneSession,
  memberships: readonly Membership[],
  previous: ActiveStore | null,
): ActiveStore | null {
  const store = phone.findActiveStore();
  const membership = memberships.find(
    ({storeId}) => storeId === store?.context.storeId,
  );
  if (!store || !membership) {
    return null;
  }
  const load = reuseIfEqual(store.sync.getLoadState(), [previous?.load]);
  const context = load.phase === 'catalogue' ? null : store.context;
  return reuseIfShallowEqual({membership, load, context}, previous);
}

/** Every part that has not changed keeps its identity from `previous`. */
export function createSnapshot(
  phone: PhoneSession,
  signInRetryAt: SessionSnapshot['signInRetryAt'],
  previous: SessionSnapshot,
): SessionSnapshot {
  const state = phone.getState();
  const allMemberships =
    findAccount(state, state.activeUserId)?.memberships ?? [];
  const accounts = reuseItems(state.accounts.map(toAccount), previous.accounts);
  const activeAccount =
    accounts.find(({userId}) => userId === state.activeUserId) ?? null;
  const memberships = reuseItems(
    allMemberships
      .filter(({active}) => active)
      .map(membership => applyLocalName(phone, membership)),
    previous.memberships,
  );
  return reuseIfShallowEqual<SessionSnapshot>(
    {
      status: activeAccount ? 'signedIn' : 'signedOut',
      accounts,
      activeAccount,
      memberships,
      hasFormerStores: allMemberships.some(({active}) => !active),
      activeStore: createActiveStore(phone, memberships, previous.activeStore),
      signInRetryAt,
    },
    previous,
  );
}
