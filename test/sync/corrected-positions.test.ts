import {updateSettings} from '../../src/services/settings.service';
import {
  closeShift,
  findOpenShift,
  openShift,
} from '../../src/services/shifts/shift.service';
import {createLiveShop} from './test-shop';
import {DAY_MS, MINUTE_MS} from './virtual-time';

test('a shift is closed by its position from before a time correction', async () => {
  let skewMs = 0;
  const {shop, cashier, time} = await createLiveShop({
    system: {getDeviceTime: () => Date.now() + skewMs},
  });
  await updateSettings(shop.owner.context, {shiftsEnabled: true});
  await time.advanceBy(MINUTE_MS);
  skewMs = DAY_MS;
  const shift = await openShift(cashier.context, {openingFloat: 0});
  await time.advanceBy(MINUTE_MS);
  expect(findOpenShift(cashier.context).at).toBeLessThan(shift.at);

  await closeShift(cashier.context, shift, {denominations: []});

  expect(findOpenShift(cashier.context)).toBeUndefined();
});
