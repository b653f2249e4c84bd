import {assertValidNewPin, calculatePinWaitMs} from '../../domain/pin';
import {AppError} from '../../utils/app-error';
import {createSerialQueue} from '../../utils/serial-queue';
import type {PhoneSession} from './phone-session';
import {createPinHash, matchesPinHash} from './pin-hash';
import {
  findAccount,
  isOwnerAccount,
  removeSoleUserPin,
  updateAccount,
  type StoredAccount,
  type StoredPin,
} from './session-state';
import {assertNoOtherOwner} from './sign-in';

function assertNotOwner(account: StoredAccount): void {
  if (isOwnerAccount(account)) {
    throw new AppError(
      'ownerMustSignOut',
      `User ${account.userId} is an owner and cannot use a PIN`,
    );
  }
}

/** Switches between the cashiers who are signed in on this phone. It needs no network. */
export class PinLock {
  private readonly enqueue = createSerialQueue();
  /** Waits run on monotonic time, which the user cannot set, and start over at a restart. */
  private readonly startedAt: number;
  private readonly failedAtByUserId = new Map<string, number>();

  constructor(private readonly phone: PhoneSession) {
    this.startedAt = this.getMonotonicTime();
  }

  getWaitMs(userId: string): number {
    const pin = findAccount(this.phone.getState(), userId)?.pin;
    const failedAt = this.failedAtByUserId.get(userId) ?? this.startedAt;
    const elapsedMs = this.getMonotonicTime() - failedAt;
    return Math.max(0, calculatePinWaitMs(pin?.failureCount ?? 0) - elapsedMs);
  }

  verifyPin(userId: string, pin: string): Promise<void> {
    return this.enqueue(async () => {
      const storedPin = this.getAccount(userId).pin;
      if (!storedPin) {
        throw new AppError('pinNotSet', `User ${userId} has no PIN`);
      }
      const waitMs = this.getWaitMs(userId);
      if (waitMs > 0) {
        throw new AppError('pinWait', `The next attempt is in ${waitMs} ms`, {
          seconds: Math.ceil(waitMs / 1000),
        });
      }
      // Saved before the comparison, so that a kill or a full disk gives no free attempt.
      const failureCount = storedPin.failureCount + 1;
      await this.savePin(userId, {...storedPin, failureCount});
      if (!matchesPinHash(pin, storedPin)) {
        this.failedAtByUserId.set(userId, this.getMonotonicTime());
        throw new AppError('wrongPin', `failureCount=${failureCount}`);
      }
      await this.savePin(userId, {...storedPin, failureCount: 0});
    });
  }

  async setPin(pin: string, currentPin = ''): Promise<void> {
    const account = this.getAccount(this.phone.getState().activeUserId);
    assertNotOwner(account);
    assertValidNewPin(pin);
    if (account.pin) {
      await this.verifyPin(account.userId, currentPin);
    }
    await this.savePin(account.userId, {
      ...createPinHash(pin),
      failureCount: 0,
    });
    this.phone.resources.notifyChange();
  }

  lockPhone(): Promise<void> {
    return this.phone.reconcile(({activeUserId}) => {
      const account = this.getAccount(activeUserId);
      assertNotOwner(account);
      if (!account.pin) {
        throw new AppError('pinRequired', `User ${activeUserId} has no PIN`);
      }
      return {activeUserId: null};
    });
  }

  async switchAccount(userId: string, pin: string): Promise<void> {
    await this.verifyPin(userId, pin);
    await this.phone.reconcile(state => {
      const account = this.getAccount(userId);
      assertNotOwner(account);
      assertNoOtherOwner(state, account.email);
      return removeSoleUserPin({...state, activeUserId: userId});
    });
  }

  private getMonotonicTime(): number {
    return this.phone.resources.system.getMonotonicTime();
  }

  private getAccount(userId: string | null): StoredAccount {
    const account = findAccount(this.phone.getState(), userId);
    if (!account) {
      throw new AppError('unauthenticated', `User ${userId} is not signed in`);
    }
    return account;
  }

  private savePin(userId: string, pin: StoredPin): Promise<void> {
    return this.phone.resources.stateStore.updateState(state =>
      updateAccount(state, userId, {pin}),
    );
  }
}
