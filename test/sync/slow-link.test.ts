import {createConnectionError} from '../../dev/node-phone/phone-network';
import {savePhoto} from '../../src/services/photo.service';
import {sleep, withTimeout} from '../../src/utils/timeout';
import {sellProducts} from '../support/sell';
import {createLiveShop, getSyncStatus, JPEG} from './test-shop';
import {HOUR_MS, MINUTE_MS} from './virtual-time';

const isLargeSale = record => record.lines?.length > 100;

function sellLines({productId}, phone, lineCount) {
  return sellProducts(phone.context, Array(lineCount).fill([productId, 1000]));
}

/** A commit with a record that `isTooLarge` fails after a minute, and never arrives. */
function timeOutCommits({server}, isTooLarge) {
  server.faults.delayCommit = async documents => {
    if (documents.some(({record}) => isTooLarge(record))) {
      await sleep(MINUTE_MS);
      throw createConnectionError();
    }
  };
}

describe('a unit that is too large for the link', () => {
  test.each([150, 1000])(
    'blocks no later sale at %i lines',
    async lineCount => {
      const {shop, cashier, time} = await createLiveShop();
      timeOutCommits(shop, isLargeSale);
      await sellLines(shop, cashier, lineCount);
      await shop.sellUnits(cashier, 3);
      await time.advanceBy(3 * MINUTE_MS);

      expect(shop.listServerRecords('sale')).toHaveLength(3);
      expect(getSyncStatus(cashier).pendingCount).toBe(1);
    },
  );

  test('delays a sale by at most one timeout and one backoff', async () => {
    const {shop, cashier, time} = await createLiveShop();
    timeOutCommits(shop, isLargeSale);
    await sellLines(shop, cashier, 150);
    await time.advanceBy(HOUR_MS);
    await shop.sellUnits(cashier);
    await time.advanceBy(2 * MINUTE_MS);

    expect(shop.listServerRecords('sale')).toHaveLength(1);
  });

  test('blocks no later photo', async () => {
    const {shop, time} = await createLiveShop();
    const largePhotoId = await savePhoto(shop.owner.context, 'photo', JPEG);
    const photoId = await savePhoto(shop.owner.context, 'photo', JPEG);
    timeOutCommits(shop, ({id}) => id === largePhotoId);
    await time.advanceBy(2 * MINUTE_MS);

    expect(shop.listServerRecords('photo')).toMatchObject([{id: photoId}]);
  });

  test('is sent when the link improves', async () => {
    const {shop, cashier, time} = await createLiveShop();
    timeOutCommits(shop, isLargeSale);
    await sellLines(shop, cashier, 150);
    await time.advanceBy(HOUR_MS);
    delete shop.server.faults.delayCommit;
    await time.advanceBy(2 * MINUTE_MS);

    expect(shop.listServerRecords('sale')).toHaveLength(1);
  });

  test('is acknowledged when it arrives after its timeout', async () => {
    const {shop, cashier, time} = await createLiveShop();
    cashier.network.setInterceptor((send, requestName) =>
      requestName === 'createDocuments'
        ? withTimeout(sleep(3 * MINUTE_MS).then(send), MINUTE_MS).catch(() => {
            throw createConnectionError();
          })
        : send(),
    );
    await sellLines(shop, cashier, 1000);
    await time.advanceBy(6 * MINUTE_MS);

    expect(getSyncStatus(cashier).pendingCount).toBe(0);
  });
});

describe('a backlog', () => {
  test.each([
    [2, 1000],
    [1, 6000],
  ])(
    'has %i batches in flight when a commit takes %i ms',
    async (expectedCount, commitMs) => {
      const {shop, cashier, time} = await createLiveShop();
      let inFlightCount = 0;
      let maxInFlightCount = 0;
      shop.server.faults.delayCommit = async () => {
        maxInFlightCount = Math.max(maxInFlightCount, ++inFlightCount);
        await sleep(commitMs);
        inFlightCount -= 1;
      };
      await shop.sellUnits(cashier, 250);
      await time.advanceBy(MINUTE_MS);

      expect(maxInFlightCount).toBe(expectedCount);
    },
  );

  test('repeats only the failed one of two concurrent batches', async () => {
    const {shop, cashier, time} = await createLiveShop();
    const sentSequences = [];
    shop.server.faults.delayCommit = async documents => {
      sentSequences.push(...documents.map(({record}) => record.sequence));
      if (sentSequences.length === 100) {
        throw createConnectionError();
      }
      await sleep(4000);
    };
    await shop.sellUnits(cashier, 150);
    await time.advanceBy(MINUTE_MS);

    expect(sentSequences.slice(150)).toEqual(sentSequences.slice(50, 100));
    expect(shop.listServerRecords('sale')).toHaveLength(150);
  });
});
