import {randomUUID} from 'node:crypto';
import {
  DEFAULT_CASHIER_GRANTS,
  type Grant,
} from '../../src/models/access.model';
import type {Language} from '../../src/models/common.model';
import type {SettingsFields} from '../../src/models/settings.model';
import {
  createEmail,
  JAKARTA_UTC_OFFSET_MINUTES,
} from '../backend/test-accounts';
import type {TestServer} from '../backend/test-server';
import {
  createNodePhone,
  type NodePhone,
  type NodePhoneOptions,
} from './node-phone';

export interface ShopOptions {
  storeId?: string;
  settings?: Partial<SettingsFields>;
  utcOffsetMinutes?: number;
  language?: Language;
  ownerEmail?: string;
  ownerName?: string;
  /** For the owner's first phone and, except for `storage`, every later one. */
  phone?: NodePhoneOptions;
}

export interface CashierOptions {
  email?: string;
  displayName?: string;
  grants?: readonly Grant[];
}

export type Shop = Awaited<ReturnType<typeof createShop>>;

/** Signs an owner in on a new phone and creates their store. */
export async function createShop(
  server: TestServer,
  options: ShopOptions = {},
) {
  const {
    storeId = randomUUID(),
    utcOffsetMinutes = JAKARTA_UTC_OFFSET_MINUTES,
    language = 'en',
    ownerEmail = createEmail('owner'),
    ownerName = 'Owner',
  } = options;
  const {storage, ...sharedPhoneOptions} = options.phone ?? {};
  const phones: NodePhone[] = [];

  /** Without `email`, nobody is signed in. */
  async function addPhone(email?: string, phoneOptions?: NodePhoneOptions) {
    const phone = await createNodePhone(server, {
      ...sharedPhoneOptions,
      ...phoneOptions,
    });
    phones.push(phone);
    if (email !== undefined) {
      await phone.signIn(email);
    }
    return phone;
  }

  async function inviteCashier({
    email = createEmail('cashier'),
    displayName = 'Cashier',
    grants = DEFAULT_CASHIER_GRANTS,
  }: CashierOptions = {}) {
    const {userId} = await owner.runtime.callFunction('inviteEmployee', {
      email,
      displayName,
      language,
      role: 'cashier',
      grants: [...grants],
      storeIds: [storeId],
    });
    return {email, userId};
  }

  const owner = await addPhone(ownerEmail, {storage});
  await owner.runtime.createStore({
    storeId,
    settings: {name: 'Toko Uji', ...options.settings},
    utcOffsetMinutes,
    language,
    displayName: ownerName,
  });
  await owner.pull();

  return {
    storeId,
    ownerEmail,
    owner,
    phones,
    addPhone,
    inviteCashier,
    addOwnerPhone: (phoneOptions?: NodePhoneOptions) =>
      addPhone(ownerEmail, phoneOptions),
    async addCashierPhone(
      cashier?: CashierOptions,
      phoneOptions?: NodePhoneOptions,
    ) {
      return addPhone((await inviteCashier(cashier)).email, phoneOptions);
    },
    /** Brings every phone online and leaves each with every record. */
    async syncAll() {
      for (const phone of phones) {
        phone.setOnline(true);
        await phone.sync();
      }
      for (const phone of phones.slice(0, -1)) {
        await phone.pull();
      }
    },
    async close() {
      await Promise.all(phones.map(phone => phone.close()));
    },
  };
}
