import {setTimeout} from 'node:timers/promises';
import {createTestShop} from '../../../test/sync/test-shop';

test('a sale resolves before subscribers are notified of the new pendingCount', async () => {
  const shop = await createTestShop();
  const {runtime} = shop.owner;
  await setTimeout(0);
  const events = [];
  runtime.subscribe(() =>
    events.push(`pendingCount=${runtime.sync.getStatus().pendingCount}`),
  );

  await shop.sellUnits(shop.owner);
  events.push('resolved');
  await setTimeout(0);

  expect(events).toEqual(['resolved', 'pendingCount=1']);
});
