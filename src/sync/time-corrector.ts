import {dequal} from 'dequal/lite';
import {createSerialQueue} from '../utils/serial-queue';
import type {LocalData} from './local-data';
import {getLatestTime, type OutboxUnit} from './outbox';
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
      const {units, maxSendTime} = await this.runExclusively(async () => {
        await this.completeCorrection();
        return {
          // A unit that was saved since then can name an old position.
          units: await this.applyCorrections(userId, await readUnits()),
          maxSendTime: this.clock.getMaxSendTime(),
        };
      });
      if (!units.some(unit => isFutureUnit(unit, maxSendTime))) {
        return units;
      }
      // Usually the phone has only slept, and the server's time has moved on too.
      await refreshClock();
      await this.runExclusively(async () => {
        const maxTime = Math.max(this.clock.getMaxSendTime(), this.clock.now());
        if (units.some(unit => isFutureUnit(unit, maxTime))) {
          await this.saveNewCorrections(userId, maxTime);
        }
      });
    }
  }

  /** Covers everyone's outbox, since one cashier's payment can name another's unsent sale. */
  private async saveNewCorrections(
    senderId: string,
    maxTime: number,
  ): Promise<void> {
    const {localData, clock, findUtcOffset} = this;
    const hasKnownStores = ({entries}: OutboxUnit) =>
      entries.every(({storeId}) => findUtcOffset(storeId) !== undefined);
    const outboxes = (await this.correctOutboxes()).map(
      ({userId, units, lastSentTime}) => ({
        // The other units wait until their writer signs in again.
        units: userId === senderId ? units : units.filter(hasKnownStores),
        lastSentTime,
      }),
    );
    await localData.timeCorrections.saveCorrections(
      planTimeCorrections(outboxes, {
        maxTime,
        clockBounds: clock.getCorrectionBounds(),
        findUtcOffset,
      }),
    );
  }

  /** Applies a correction that was just saved, or that a kill interrupted. */
  private async completeCorrection(): Promise<void> {
    const {timeCorrections} = this.localData;
    if (await timeCorrections.hasUnappliedCorrections()) {
      await this.correctOutboxes();
      await timeCorrections.markCorrectionsApplied();
    }
  }

  /** Applies the saved corrections to every outbox, and returns their contents. */
  private async correctOutboxes() {
    const {localData} = this;
    const outboxes = [];
    for (const userId of await localData.listOutboxUserIds()) {
      const outbox = await localData.openOutbox(userId);
      const units = await outbox.readUnits('waiting', 0, Infinity);
      outboxes.push({
        userId,
        units: await this.applyCorrections(userId, units),
        lastSentTime: outbox.getLastSentTime(),
      });
    }
    return outboxes;
  }

  private async applyCorrections(
    userId: string,
    units: OutboxUnit[],
  ): Promise<OutboxUnit[]> {
    const corrected = await this.localData.timeCorrections.correctUnits(units);
    const isChanged = (_unit: OutboxUnit, index: number) =>
      !dequal(units[index], corrected[index]);
    const newUnits = corrected.filter(isChanged);
    newUnits.forEach(unit => this.clock.advanceRecordTime(getLatestTime(unit)));
    await this.localData.replaceUnits(
      userId,
      units.filter(isChanged),
      newUnits,
    );
    return corrected;
  }
}
