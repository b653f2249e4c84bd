import {createTestShop} from './test-shop';

async function createSharedPhone() {
  const shop = await createTestShop();
  const morning = await shop.inviteCashier({displayName: 'Morning'});
  const evening = await shop.inviteCashier({displayName: 'Evening'});
  const phone = await shop.addPhone(evening.email);
  await phone.signIn(morning.email);
  return {shop, phone, morning, evening};
}

test('offline, the next cashier sees the stock that the last one left', async () => {
  const {shop, phone, evening} = await createSharedPhone();
  phone.setOnline(false);
  await shop.sellUnits(phone, 2);
  await phone.switchAccount(evening.userId);

  expect(phone.context.userName).toBe('Evening');
  expect(await shop.countSoldUnits(phone)).toBe(2);
});

test('every outbox is sent under its own employee, in one receipt series', async () => {
  const {shop, phone, morning, evening} = await createSharedPhone();
  await shop.sellUnits(phone);
  await phone.switchAccount(evening.userId);
  await shop.sellUnits(phone);
  await phone.restart();
  await phone.sync();

  expect(
    shop.listServerRecords('sale').sort((a, b) => a.sequence - b.sequence),
  ).toMatchObject([
    {deviceCode: 'B', sequence: 1, employeeId: morning.userId},
    {deviceCode: 'B', sequence: 2, employeeId: evening.userId},
  ]);
});

test('nobody becomes active when the active cashier signs out', async () => {
  const {phone, evening} = await createSharedPhone();
  await phone.runtime.signOut();

  expect(phone.runtime.getSnapshot()).toMatchObject({
    status: 'signedOut',
    activeStore: null,
    accounts: [{userId: evening.userId}],
  });
});

test('an owner must sign out before a cashier takes over', async () => {
  const {shop, phone, morning} = await createSharedPhone();
  const {runtime} = phone;
  await phone.signIn(shop.ownerEmail);
  const refusal = {code: 'ownerMustSignOut'};
  await expect(phone.switchAccount(morning.userId)).rejects.toMatchObject(
    refusal,
  );
  await expect(
    runtime.requestCode('new@example.com', 'en'),
  ).rejects.toMatchObject(refusal);

  await runtime.signOut();
  await phone.switchAccount(morning.userId);

  expect(phone.context.userId).toBe(morning.userId);
});

test('a cashier who is promoted while away from the till is signed out', async () => {
  const {shop, phone, morning, evening} = await createSharedPhone();
  await shop.setAccess(evening.userId, {role: 'owner'});
  await phone.sync();

  expect(phone.runtime.getSnapshot().accounts).toMatchObject([
    {userId: morning.userId},
  ]);
});

test('a receipt number is not reused after the store left the phone and returned', async () => {
  const shop = await createTestShop();
  const cashier = await shop.addCashierPhone();
  const {userId} = cashier.context;
  await shop.sellUnits(cashier, 2);
  await shop.setActive(userId, false);
  await cashier.sync();
  await shop.setActive(userId, true);
  await cashier.restart();
  await cashier.sync();

  expect(await shop.sellUnits(cashier)).toMatchObject([{sequence: 3}]);
});
