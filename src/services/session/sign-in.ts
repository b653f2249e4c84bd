import type {ApiResponse} from '../../models/api.model';
import type {Language} from '../../models/common.model';
import {emailSchema} from '../../models/member.model';
import {hasErrorCode} from '../../sync/backend-error';
import {AppError} from '../../utils/app-error';
import {requestCheckIn} from './check-in';
import type {PhoneSession} from './phone-session';
import {findAccount, isOwnerAccount, type SessionState} from './session-state';
import type {SessionSnapshot} from './session.types';

const WRONG_CODE_WAIT_SECONDS = 30;

type RetryTimes = SessionSnapshot['signInRetryAt'];

export const NO_SIGN_IN_WAIT: RetryTimes = {requestCode: 0, verifyCode: 0};

function parseEmail(text: string): string {
  const email = emailSchema.safeParse(text).data;
  if (email === undefined) {
    throw new AppError('invalidRequest', 'email is not an e-mail address');
  }
  return email;
}

/** An owner's data must leave the phone before anyone else uses it. */
export function assertNoOtherOwner(state: SessionState, email: string): void {
  if (
    state.accounts.some(other => other.email !== email && isOwnerAccount(other))
  ) {
    throw new AppError('ownerMustSignOut', 'An owner is signed in');
  }
}

/** Without a PIN, the active person could not return after `email` takes over. */
function assertActiveUserHasPin(state: SessionState, email: string): void {
  const account = findAccount(state, state.activeUserId);
  if (account && account.email !== email && !account.pin) {
    throw new AppError('pinRequired', `User ${account.userId} has no PIN`);
  }
}

/** Sign-in by e-mailed code. */
export class SignIn {
  retryAt = NO_SIGN_IN_WAIT;
  private waitingEmail = '';
  /** A code works once, so a retry after a dropped connection resumes from its token. */
  private verified:
    (ApiResponse<'verifyCode'> & {email: string; code: string}) | null = null;

  constructor(private readonly phone: PhoneSession) {}

  async requestCode(emailText: string, language: Language): Promise<void> {
    const email = parseEmail(emailText);
    this.assertAllowed('requestCode', email);
    try {
      const {retryAfterSeconds} = await this.phone.resources
        .getBackendSession(email)
        .callFunction('requestCode', {email, language});
      this.startWait('requestCode', email, retryAfterSeconds);
    } catch (error) {
      if (error instanceof AppError && error.code === 'resendTooSoon') {
        this.startWait(
          'requestCode',
          email,
          Number(error.params.retryAfterSeconds),
        );
      }
      throw error;
    }
  }

  async verifyCode(emailText: string, code: string): Promise<void> {
    const {phone} = this;
    const email = parseEmail(emailText);
    this.assertAllowed('verifyCode', email);
    const {token, userId} = await this.exchangeCode(email, code);
    const session = phone.resources.getBackendSession(email);
    await session.signIn(token);
    const memberships = await requestCheckIn(phone.resources, session);

    this.retryAt = NO_SIGN_IN_WAIT;
    await phone.reconcile(state => {
      const selectedStoreId =
        findAccount(state, userId)?.selectedStoreId ?? null;
      return {
        accounts: [
          ...state.accounts.filter(account => account.email !== email),
          {userId, email, memberships, selectedStoreId},
        ],
        activeUserId: userId,
        clock: phone.resources.clock.getState(),
        signedOutEmails: state.signedOutEmails.filter(other => other !== email),
      };
    });
    this.verified = null;
    const account = phone.getActiveAccount();
    account.monitor.recordOutcome(null);
    account.requestPush();
    phone.findActiveStore()?.sync.requestPull();
  }

  private async exchangeCode(
    email: string,
    code: string,
  ): Promise<ApiResponse<'verifyCode'>> {
    if (this.verified?.email === email && this.verified.code === code) {
      return this.verified;
    }
    try {
      const response = await this.phone.resources
        .getBackendSession(email)
        .callFunction('verifyCode', {email, code});
      this.verified = {...response, email, code};
      return response;
    } catch (error) {
      if (hasErrorCode(error, 'wrongCode', 'codeExpired', 'tooManyAttempts')) {
        this.startWait('verifyCode', email, WRONG_CODE_WAIT_SECONDS);
      }
      throw error;
    }
  }

  private assertAllowed(step: keyof RetryTimes, email: string): void {
    assertNoOtherOwner(this.phone.getState(), email);
    assertActiveUserHasPin(this.phone.getState(), email);
    const waitMs =
      this.retryAt[step] - this.phone.resources.system.getDeviceTime();
    if (email === this.waitingEmail && waitMs > 0) {
      throw new AppError('signInWait', `${step} must wait ${waitMs} ms`, {
        seconds: Math.ceil(waitMs / 1000),
      });
    }
  }

  private startWait(
    step: keyof RetryTimes,
    email: string,
    seconds: number,
  ): void {
    const {system, notifyChange} = this.phone.resources;
    this.retryAt = {
      ...(email === this.waitingEmail ? this.retryAt : NO_SIGN_IN_WAIT),
      [step]: system.getDeviceTime() + seconds * 1000,
    };
    this.waitingEmail = email;
    notifyChange();
  }
}
