import {NODE_PHONE_PIN} from '../../../dev/node-phone/node-phone';
import {createTestShop} from '../../../test/sync/test-shop';

const OTHER_PIN = '7391';

/** Morning is at the till, and Evening is signed in but inactive. */
async function createSharedPhone() {
  const clocks = {monotonicTime: 0, skewMs: 0};
  const shop = await createTestShop();
  const morning = await shop.inviteCashier({displayName: 'Morning'});
  const evening = await shop.inviteCashier({displayName: 'Evening'});
  const phone = await shop.addPhone(evening.email, {
    system: {
      getMonotonicTime: () => clocks.monotonicTime,
      getDeviceTime: () => Date.now() + clocks.skewMs,
    },
  });
  await phone.signIn(morning.email);

  async function enterWrongPins(count: number) {
    for (let index = 0; index < count; index++) {
      await expectRefusal(
        phone.runtime.switchAccount(evening.userId, OTHER_PIN),
        'wrongPin',
      );
    }
  }
  return {shop, phone, clocks, morning, evening, enterWrongPins};
}

function expectRefusal(promise, code: string) {
  return expect(promise).rejects.toMatchObject({code});
}

function getActiveAccount(phone) {
  return phone.runtime.getSnapshot().activeAccount;
}

describe('sharing a phone', () => {
  test('a phone with one user starts without a PIN', async () => {
    const phone = await (await createTestShop()).addCashierPhone();
    await phone.restart();

    expect(getActiveAccount(phone)).toMatchObject({hasPin: false});
  });

  test('the first cashier needs a PIN before the phone locks or a second one signs in', async () => {
    const {runtime} = await (await createTestShop()).addCashierPhone();

    await expectRefusal(runtime.lockPhone(), 'pinRequired');
    await expectRefusal(
      runtime.requestCode('new@example.com', 'en'),
      'pinRequired',
    );
  });

  test('a shared phone starts locked', async () => {
    const {phone} = await createSharedPhone();
    await phone.restart();

    expect(phone.runtime.getSnapshot()).toMatchObject({
      activeAccount: null,
      activeStore: null,
    });
  });

  test('a locked phone sends unsent sales', async () => {
    const {shop, phone, morning} = await createSharedPhone();
    await shop.sellUnits(phone);
    await phone.runtime.lockPhone();
    await phone.sync();

    expect(shop.listServerRecords('sale')).toMatchObject([
      {employeeId: morning.userId},
    ]);
  });

  test('the last cashier left enters their PIN once, and then needs none', async () => {
    const {phone, evening} = await createSharedPhone();
    await phone.runtime.signOut();
    await phone.restart();
    expect(getActiveAccount(phone)).toBeNull();

    await phone.switchAccount(evening.userId);
    await phone.restart();

    expect(getActiveAccount(phone)).toMatchObject({
      userId: evening.userId,
      hasPin: false,
    });
  });
});

describe('a PIN', () => {
  test('is stored as a hash with a salt of its own', async () => {
    const {phone} = await createSharedPhone();
    const {accounts} = JSON.parse(
      phone.controls.storage.entries.get('session/state'),
    );

    expect(JSON.stringify(accounts)).not.toContain(`"${NODE_PHONE_PIN}"`);
    expect(accounts[0].pin.hash).not.toBe(accounts[1].pin.hash);
  });

  test.each([
    ['739', 'pinInvalid'],
    ['73a1', 'pinInvalid'],
    ['0000', 'pinTooSimple'],
    ['1234', 'pinTooSimple'],
    ['8765', 'pinTooSimple'],
  ])('of %s is refused with %s', async (pin, code) => {
    const {phone} = await createSharedPhone();

    await expectRefusal(phone.runtime.setPin(pin, NODE_PHONE_PIN), code);
  });

  test('is not replaced without the current one', async () => {
    const {phone} = await createSharedPhone();

    await expectRefusal(phone.runtime.setPin(OTHER_PIN), 'wrongPin');
  });

  test('is removed, with its wait, by signing in again', async () => {
    const {shop, phone, evening, enterWrongPins} = await createSharedPhone();
    await enterWrongPins(5);
    await phone.runtime.requestCode(evening.email, 'en');
    await phone.runtime.verifyCode(
      evening.email,
      await shop.server.getSignInCode(evening.email),
    );

    expect(getActiveAccount(phone)).toMatchObject({
      userId: evening.userId,
      hasPin: false,
    });
    expect(phone.runtime.getPinWaitMs(evening.userId)).toBe(0);
  });
});

describe('wrong PINs', () => {
  test('start a wait at the fifth, which doubles up to ten minutes', async () => {
    const {phone, clocks, evening, enterWrongPins} = await createSharedPhone();
    const waitSeconds = [];
    while (waitSeconds.length < 11) {
      await enterWrongPins(1);
      const waitMs = phone.runtime.getPinWaitMs(evening.userId);
      waitSeconds.push(waitMs / 1000);
      clocks.monotonicTime += waitMs;
    }

    expect(waitSeconds).toEqual([0, 0, 0, 0, 30, 60, 120, 240, 480, 600, 600]);
  });

  test('keep the right PIN waiting after a restart with the clock set forward', async () => {
    const {phone, clocks, evening, enterWrongPins} = await createSharedPhone();
    await enterWrongPins(5);
    clocks.skewMs = 3_600_000;
    await phone.restart();

    await expectRefusal(phone.switchAccount(evening.userId), 'pinWait');
  });

  test('do not delay another cashier', async () => {
    const {phone, morning, enterWrongPins} = await createSharedPhone();
    await enterWrongPins(5);

    expect(phone.runtime.getPinWaitMs(morning.userId)).toBe(0);
  });

  test('stop counting after the right one', async () => {
    const {phone, clocks, evening, enterWrongPins} = await createSharedPhone();
    await enterWrongPins(5);
    clocks.monotonicTime += 30_000;
    await phone.switchAccount(evening.userId);
    await enterWrongPins(1);

    expect(phone.runtime.getPinWaitMs(evening.userId)).toBe(0);
  });

  test('look like the right one while attempts cannot be saved', async () => {
    const {phone, evening} = await createSharedPhone();
    phone.controls.storage.setDiskFull(true);

    await expectRefusal(
      phone.runtime.verifyPin(evening.userId, OTHER_PIN),
      'saveFailed',
    );
    await expectRefusal(
      phone.runtime.verifyPin(evening.userId, NODE_PHONE_PIN),
      'saveFailed',
    );
  });
});

describe('an owner', () => {
  test('can neither set a PIN nor lock the phone', async () => {
    const {runtime} = (await createTestShop()).owner;

    await expectRefusal(runtime.setPin(OTHER_PIN), 'ownerMustSignOut');
    await expectRefusal(runtime.lockPhone(), 'ownerMustSignOut');
  });

  test('who entered by PIN before the phone learnt of the promotion is signed out', async () => {
    const {shop, phone, morning, evening} = await createSharedPhone();
    await shop.setAccess(evening.userId, {role: 'owner'});
    await phone.switchAccount(evening.userId);
    await phone.runtime.refreshMemberships();

    expect(phone.runtime.getSnapshot()).toMatchObject({
      activeAccount: null,
      accounts: [{userId: morning.userId}],
    });
  });
});
