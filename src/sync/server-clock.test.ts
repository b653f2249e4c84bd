import {ServerClock} from './server-clock';

const SERVER_TIME = Date.UTC(2027, 0, 4);
const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;

/** A phone that has just checked in with its clock `skewMs` ahead. */
function createPhone(skewMs) {
  const times = {device: SERVER_TIME + skewMs, monotonic: 0};
  const system = {
    getDeviceTime: () => times.device,
    getMonotonicTime: () => times.monotonic,
  };
  const createClock = state => new ServerClock(system, state, () => {});
  const clock = createClock({skewMs: 0, lastContactAt: null});
  clock.recordContact(SERVER_TIME, clock.takeSample());
  return {
    clock,
    passTime(durationMs) {
      times.device += durationMs;
      times.monotonic += durationMs;
    },
    moveDeviceTime: jumpMs => (times.device += jumpMs),
    restartClock: () => createClock(clock.getState()),
  };
}

describe.each([YEAR_MS, -YEAR_MS])('with a skew of %i ms', skewMs => {
  test('the time is corrected', () => {
    const {clock, passTime} = createPhone(skewMs);
    passTime(HOUR_MS);

    expect(clock.now()).toBe(SERVER_TIME + HOUR_MS);
  });

  test('the correction ends when the user fixes the clock offline', () => {
    const {clock, passTime, moveDeviceTime} = createPhone(skewMs);
    passTime(HOUR_MS);
    moveDeviceTime(-skewMs);

    expect(clock.now()).toBe(SERVER_TIME + HOUR_MS);
  });

  test('the correction ends when the clock is fixed while the app is closed', () => {
    const {passTime, moveDeviceTime, restartClock} = createPhone(skewMs);
    passTime(HOUR_MS);
    moveDeviceTime(-skewMs);

    expect(restartClock().now()).toBe(SERVER_TIME + HOUR_MS);
  });
});

test('setting the clock back does not move the time', () => {
  const {clock, passTime, moveDeviceTime} = createPhone(0);
  passTime(5 * HOUR_MS);
  moveDeviceTime(-3 * HOUR_MS);

  expect(clock.now()).toBe(SERVER_TIME + 5 * HOUR_MS);
});

test('after a reset to 1970 the time runs on from the last contact', () => {
  const {passTime, moveDeviceTime, restartClock} = createPhone(0);
  moveDeviceTime(-SERVER_TIME);
  const clock = restartClock();
  passTime(HOUR_MS);

  expect(clock.now()).toBe(SERVER_TIME + HOUR_MS);
});

describe('when the app starts after a reset to 1970', () => {
  function startAfterReset() {
    const {moveDeviceTime, restartClock} = createPhone(0);
    moveDeviceTime(-SERVER_TIME);
    return {clock: restartClock(), moveDeviceTime};
  }

  test('setting the clock ends the correction', () => {
    const {clock, moveDeviceTime} = startAfterReset();
    moveDeviceTime(SERVER_TIME + 5 * HOUR_MS);

    expect(clock.now()).toBe(SERVER_TIME + 5 * HOUR_MS);
  });

  test('setting the date and then the time of day ends the correction', () => {
    const {clock, moveDeviceTime} = startAfterReset();
    moveDeviceTime(SERVER_TIME - 8 * HOUR_MS);
    clock.now();
    moveDeviceTime(13 * HOUR_MS);

    expect(clock.now()).toBe(SERVER_TIME + 5 * HOUR_MS);
  });
});

test('an inexact fix of a clock that is a year behind ends the correction', () => {
  const {clock, moveDeviceTime} = createPhone(-YEAR_MS);
  moveDeviceTime(YEAR_MS + HOUR_MS);

  expect(clock.now()).toBe(SERVER_TIME + HOUR_MS);
});

test('record times return when a clock that was set forward is set back', () => {
  const {clock, passTime, moveDeviceTime} = createPhone(0);
  moveDeviceTime(YEAR_MS);
  clock.createRecordTime();
  passTime(HOUR_MS);
  moveDeviceTime(-YEAR_MS);

  expect(clock.createRecordTime()).toBe(SERVER_TIME + HOUR_MS);
});

test('a clock that was set forward before the app started can be set back', () => {
  const {passTime, moveDeviceTime, restartClock} = createPhone(0);
  passTime(HOUR_MS);
  moveDeviceTime(YEAR_MS);
  const clock = restartClock();
  moveDeviceTime(-YEAR_MS);

  expect(clock.now()).toBe(SERVER_TIME + HOUR_MS);
});

test('sleep keeps the correction of a slow clock', () => {
  const {clock, moveDeviceTime} = createPhone(-HOUR_MS);
  moveDeviceTime(8 * HOUR_MS);

  expect(clock.now()).toBe(SERVER_TIME + 8 * HOUR_MS);
});

test('sleep counts as elapsed time', () => {
  const {clock, moveDeviceTime} = createPhone(0);
  moveDeviceTime(8 * HOUR_MS);

  expect(clock.now()).toBe(SERVER_TIME + 8 * HOUR_MS);
});

test('sleep between a request and its reply is not taken for skew', () => {
  const {clock, moveDeviceTime} = createPhone(0);
  const requestSample = clock.takeSample();
  moveDeviceTime(8 * HOUR_MS);
  clock.recordContact(SERVER_TIME, requestSample);

  expect(clock.getState().skewMs).toBe(0);
});

test('a clock set forward does not raise the minimum server time', () => {
  const {clock, moveDeviceTime} = createPhone(0);
  moveDeviceTime(HOUR_MS);

  expect(clock.getMinServerTime()).toBe(SERVER_TIME);
});

test('record times ascend within one millisecond', () => {
  const {clock} = createPhone(0);

  expect([clock.createRecordTime(), clock.createRecordTime()]).toEqual([
    SERVER_TIME,
    SERVER_TIME + 1,
  ]);
});

test('a contact ends the effect of a record that was timed in the future', () => {
  const {clock, moveDeviceTime} = createPhone(0);
  moveDeviceTime(YEAR_MS);
  clock.createRecordTime();
  clock.recordContact(SERVER_TIME, clock.takeSample());

  expect(clock.createRecordTime()).toBe(SERVER_TIME + 1);
});
