import {dequal} from 'dequal/lite';
import {createSerialQueue} from '../utils/serial-queue';
import type {LocalData} from './local-data';
import type {OutboxUnit} from './outbox';
import {isFutureUnit, planTimeCorrections} from './plan-time-corrections';
import type {ServerClock} from './server-clock';

/** One person's outbox, as far as the corrector needs it. */
export interface UnitSource {
  userId: string;
  readUnits(): Promise<OutboxUnit[]>;
  /** Resolves only once the clock has had a new reply from the server. */
  refreshClock(): Promise<void>;
}

/**
 * Holds back units that are dated after the server's time, and moves them to
 * their true time. A unit is released only up to `clock.getMaxSendTime()`, so one
 * that is later even after a check-in has never been sent and is safe to change.
 */
export class TimeCorrector {
  /** Keeps a unit from being released while a correction of it is planned. */
  private readonly runExclusively = createSerialQueue();

  constructor(
    private readonly localData: LocalData,
    private readonly clock: ServerClock,
    /** Undefined for a store that nobody signed in has been a member of. */
    private readonly findUtcOffset: (storeId: string) => number | undefined,
  ) {}

  /** Returns the units of `source` once they can no longer change. */
  async readFinalUnits(source: UnitSource): Promise<OutboxUnit[]> {
    const {userId, readUnits, refreshClock} = source;
    for (;;) {
      const {units, maxSendTime} = await this.runExclusively(async () => ({
        units: await this.applyCorrections(userId, await readUnits()),
        maxSendTime: this.clock.getMaxSendTime(),
      }));
      if (!units.some(unit => isFutureUnit(unit, maxSendTime))) {
        return units;
      }
      // Usually the phone has only slept, and the server's time has moved on too.
      await refreshClock();
      await this.runExclusively(async () => {
        const maxTime = Math.max(this.clock.getMaxSendTime(), this.clock.now());
        if (units.some(unit => isFutureUnit(unit, maxTime))) {
          await this.correctOutboxes(userId, maxTime);
        }
      });
    }
  }

  /** Covers everyone's outbox, since one cashier's payment can name another's unsent sale. */
  private async correctOutboxes(
    senderId: string,
    maxTime: number,
  ): Promise<void> {
    const {localData, clock, findUtcOffset} = this;
    const hasKnownStores = ({entries}: OutboxUnit) =>
      entries.every(({storeId}) => findUtcOffset(storeId) !== undefined);
    const unitsByUserId = new Map<string, OutboxUnit[]>();
    for (const userId of await localData.listOutboxUserIds()) {
      const outbox = await localData.openOutbox(userId);
      const units = await this.applyCorrections(
        userId,
        await outbox.readUnits('waiting', 0, Infinity),
      );
      // The other units wait until their writer signs in again.
      unitsByUserId.set(
        userId,
        userId === senderId ? units : units.filter(hasKnownStores),
      );
    }
    await localData.timeCorrections.saveCorrections(
      planTimeCorrections([...unitsByUserId.values()], {
        maxTime,
        clockBounds: clock.getCorrectionBounds(),
        findUtcOffset,
      }),
    );
    for (const [userId, units] of unitsByUserId) {
      await this.applyCorrections(userId, units);
    }
  }

  private async applyCorrections(
    userId: string,
    units: OutboxUnit[],
  ): Promise<OutboxUnit[]> {
    const corrected = await this.localData.timeCorrections.correctUnits(units);
    const isChanged = (_unit: OutboxUnit, index: number) =>
      !dequal(units[index], corrected[index]);
    await this.localData.replaceUnits(
      userId,
      units.filter(isChanged),
      corrected.filter(isChanged),
    );
    return corrected;
  }
}
