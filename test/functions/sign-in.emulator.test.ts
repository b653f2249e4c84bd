import './in-process-environment';
import {randomInt, randomUUID} from 'node:crypto';
import {createEmail} from '../../dev/backend/test-accounts';
import {fetchCaughtMail} from '../../dev/mail/caught-mail';
import {getOrCreateUserId} from '../../functions/src/accounts/account.repository';
import {
  consumeCode,
  getCodeRef,
  issueCode,
} from '../../functions/src/auth/sign-in-code.repository';
import {requestCode} from '../../functions/src/auth/sign-in.service';
import {smtpMailer} from '../../functions/src/mail/smtp-mailer';
import {DAY_MS} from '../../src/domain/day';
import {
  callAuth,
  callFunction,
  requestSignInCode,
  signIn,
} from '../emulator/client';
import {getMailUrl} from '../emulator/config';
import {createWrongCode} from '../support/sign-in-code';
import {getOutcome} from './callable-fixture';

jest.mock('firebase-functions/logger');

const acceptingMailer = {sendMail: async () => true};

let now: number;

// A day of its own gives each test unused counters, also on reused emulators.
beforeEach(() => {
  now = Date.UTC(2100, 0, randomInt(1_000_000));
});

async function submitWrongCodes(
  email: string,
  code: string,
  attemptCount: number,
) {
  for (let index = 0; index < attemptCount; index++) {
    expect(
      await getOutcome(consumeCode(email, createWrongCode(code), now)),
    ).toBe('wrongCode');
  }
}

describe('over HTTP', () => {
  const verifyCode = (email, code) =>
    getOutcome(callFunction('verifyCode', {email, code}));

  test('the code is mailed in the requested language', async () => {
    const email = createEmail();
    await callFunction('requestCode', {email, language: 'id'});
    const [mail] = await fetchCaughtMail(getMailUrl(), email);
    expect(mail.subject).toMatch(/^Kode Lacinota Anda: \d{6}$/);
  });

  test('an address is one account whatever its case and surrounding spaces', async () => {
    const {email, userId} = await signIn();
    const code = await requestSignInCode(email);
    const response = await callFunction('verifyCode', {
      email: ` ${email.toUpperCase()} `,
      code,
    });
    expect(response.userId).toBe(userId);
  });

  test('known and unknown addresses get the same reply', async () => {
    const {email} = await signIn();
    expect(await callFunction('requestCode', {email, language: 'en'})).toEqual(
      await callFunction('requestCode', {email: createEmail(), language: 'en'}),
    );
  });

  test.each([
    '',
    'no-at-sign',
    'a@example.com, b@example.com',
    'a@example.com\nBcc: b@example.com',
  ])('the address %j is refused', async email => {
    expect(
      await getOutcome(callFunction('requestCode', {email, language: 'en'})),
    ).toBe('invalidRequest');
  });

  test('the right code works after a wrong one', async () => {
    const email = createEmail();
    const code = await requestSignInCode(email);
    expect(await verifyCode(email, createWrongCode(code))).toBe('wrongCode');
    expect(await verifyCode(email, code)).toBe('ok');
  });

  test('a code works once', async () => {
    const email = createEmail();
    const code = await requestSignInCode(email);
    await verifyCode(email, code);
    expect(await verifyCode(email, code)).toBe('codeExpired');
  });

  test('a code does not work for another address', async () => {
    const code = await requestSignInCode(createEmail());
    expect(await verifyCode(createEmail(), code)).toBe('codeExpired');
  });

  test('a password account that was registered first is not adopted', async () => {
    const email = createEmail();
    const {localId} = await callAuth('signUp', {email, password: 'password'});
    expect(localId).toBeDefined();
    expect((await signIn(email)).userId).not.toBe(localId);
  });
});

describe('a code', () => {
  let email: string;
  let code: string;

  beforeEach(async () => {
    email = createEmail();
    code = await issueCode(email, now);
  });

  test('is stored only as a hash', async () => {
    const stored = (await getCodeRef(email).get()).data()!;
    expect(Object.keys(stored).sort()).toEqual([
      'attemptCount',
      'codeHash',
      'expiresAt',
      'sentAt',
    ]);
    expect(stored.codeHash).toHaveLength(32);
  });

  test('does not match under another key', async () => {
    process.env.SIGN_IN_CODE_KEY = 'other-key';
    expect(await getOutcome(consumeCode(email, code, now))).toBe('wrongCode');
  });

  test.each([
    [599_999, 'ok'],
    [600_000, 'codeExpired'],
  ])('after %i ms gives %s', async (durationMs, expectedOutcome) => {
    now += durationMs;
    expect(await getOutcome(consumeCode(email, code, now))).toBe(
      expectedOutcome,
    );
  });

  test('cannot be replaced within 30 seconds', async () => {
    now += 18_000;
    await expect(issueCode(email, now)).rejects.toMatchObject({
      code: 'resendTooSoon',
      params: {retryAfterSeconds: 12},
    });
  });

  test('is void after five wrong attempts', async () => {
    await submitWrongCodes(email, code, 5);
    expect(await getOutcome(consumeCode(email, code, now))).toBe(
      'tooManyAttempts',
    );
  });

  test('counts concurrent attempts against the same cap', async () => {
    await submitWrongCodes(email, code, 4);
    const outcomes = await Promise.all(
      Array.from({length: 3}, () =>
        getOutcome(consumeCode(email, createWrongCode(code), now)),
      ),
    );
    expect(outcomes.sort()).toEqual([
      'tooManyAttempts',
      'tooManyAttempts',
      'wrongCode',
    ]);
  });

  test('shares a daily budget of wrong attempts with the codes that replace it', async () => {
    process.env.WRONG_CODES_PER_ADDRESS_PER_DAY = '3';
    await submitWrongCodes(email, code, 3);

    now += 30_000;
    expect(
      await getOutcome(consumeCode(email, await issueCode(email, now), now)),
    ).toBe('rateLimited');
    now += DAY_MS;
    expect(
      await getOutcome(consumeCode(email, await issueCode(email, now), now)),
    ).toBe('ok');
  });
});

describe('sending', () => {
  function sendCode({
    email = createEmail(),
    ipAddress = randomUUID(),
    mailer = acceptingMailer,
  } = {}) {
    return getOutcome(
      requestCode({email, language: 'en'}, ipAddress, mailer, now),
    );
  }

  test.each([
    ['CODES_PER_ADDRESS_PER_HOUR', {email: createEmail()}],
    ['CODES_PER_IP_PER_HOUR', {ipAddress: '192.0.2.1'}],
    ['CODES_PER_HOUR', {}],
  ])('stops at %s until the next hour', async (setting, sender) => {
    process.env[setting] = '2';
    const outcomes = [];
    for (const delayMs of [0, 30_000, 30_000, 3_600_000]) {
      now += delayMs;
      outcomes.push(await sendCode(sender));
    }
    expect(outcomes).toEqual(['ok', 'ok', 'rateLimited', 'ok']);
  });

  test('a refused IP address does not use up the overall limit', async () => {
    Object.assign(process.env, {
      CODES_PER_IP_PER_HOUR: '1',
      CODES_PER_HOUR: '2',
    });
    await sendCode({ipAddress: '192.0.2.1'});
    await sendCode({ipAddress: '192.0.2.1'});
    expect(await sendCode()).toBe('ok');
  });

  test('a failed delivery can be retried at once', async () => {
    const email = createEmail();
    expect(await sendCode({email, mailer: {sendMail: async () => false}})).toBe(
      'mailFailed',
    );
    expect(await sendCode({email})).toBe('ok');
  });

  test('SMTP_REQUIRE_TLS keeps a code from a server without TLS', async () => {
    process.env.SMTP_REQUIRE_TLS = 'true';
    const email = createEmail();
    expect(await sendCode({email, mailer: smtpMailer})).toBe('mailFailed');
    expect(await fetchCaughtMail(getMailUrl(), email)).toEqual([]);
  });
});

test('concurrent first uses of an address create one account', async () => {
  const email = createEmail();
  const userIds = await Promise.all(
    [email, email, email].map(getOrCreateUserId),
  );
  expect(new Set(userIds).size).toBe(1);
});
