import {createNodePhone} from '../../../dev/node-phone/node-phone';
import {createConnectionError} from '../../../dev/node-phone/phone-network';
import {createMemoryStorage} from '../../../dev/stand-ins/memory-storage';
import {sleep, TimeoutError, withTimeout} from '../../../src/utils/timeout';
import {MINUTE_MS} from '../virtual-time';

const REQUEST_TIMEOUT_MS = MINUTE_MS;

/** Delays some replies of `storage`, so that its calls interleave with the network. */
function addStorageLatency(storage, random) {
  const delayReply = method => async argument => {
    const result = await storage[method](argument);
    if (random.nextBoolean(0.15)) {
      await sleep(random.nextInt(1, 80));
    }
    return result;
  };
  return {
    getMany: delayReply('getMany'),
    setMany: delayReply('setMany'),
    removeMany: delayReply('removeMany'),
    getAllKeys: delayReply('getAllKeys'),
  };
}

/** Drops requests, loses replies, and delivers some requests after their timeout. */
function createFaultInterceptor(simulation) {
  const {random} = simulation;
  const isFaulty = (weight = 1) =>
    random.nextBoolean(simulation.faultRate * weight);

  async function transmitRequest(send, weight) {
    if (isFaulty(weight)) {
      throw createConnectionError();
    }
    await sleep(random.nextInt(1, isFaulty(weight) ? 3 * MINUTE_MS : 200));
    const response = await send();
    await sleep(random.nextInt(1, isFaulty(weight) ? 20_000 : 200));
    if (isFaulty(weight)) {
      throw createConnectionError();
    }
    return response;
  }

  return async (send, requestName) => {
    // A pull is many requests and fails with any of them.
    const weight = ['queryRecords', 'countRecords'].includes(requestName)
      ? 0.1
      : 1;
    try {
      return await withTimeout(
        transmitRequest(send, weight),
        REQUEST_TIMEOUT_MS,
      );
    } catch (error) {
      throw error instanceof TimeoutError ? createConnectionError() : error;
    }
  };
}

/** `emails` are the people who use the phone. */
export async function createSimulatedPhone(
  simulation,
  name: string,
  emails: string[],
) {
  const {random, server} = simulation;
  const disk = createMemoryStorage();
  const clock = {skewMs: 0};
  const phone = await createNodePhone(server, {
    autoSync: true,
    storage: addStorageLatency(disk, random),
    system: {
      getDeviceTime: () => Date.now() + clock.skewMs,
      getRandomFraction: random.nextFloat,
      createId: simulation.createId,
    },
  });
  phone.network.setInterceptor(createFaultInterceptor(simulation));
  return Object.assign(phone, {
    name,
    emails,
    disk,
    clock,
    signedOutEmails: new Set(),
  });
}
