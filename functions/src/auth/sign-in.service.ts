import type {ApiRequest, ApiResponse} from '../../../src/models/api.model';
import {AppError} from '../../../src/utils/app-error';
import {getOrCreateUserId} from '../accounts/account.repository';
import type {Mailer} from '../mail/mailer';
import {createCodeMessage} from '../mail/messages';
import {consumeRateLimit, HOUR_MS, type RateLimit} from '../rate-limit';
import {
  CODES_PER_ADDRESS_PER_HOUR,
  CODES_PER_HOUR,
  CODES_PER_IP_PER_HOUR,
} from '../settings';
import {createSessionToken} from './caller';
import {
  CODE_VALID_MINUTES,
  consumeCode,
  getCodeRef,
  issueCode,
  RESEND_DELAY_SECONDS,
} from './sign-in-code.repository';

const IP_LIMIT: RateLimit = {
  name: 'codesPerIp',
  maxCount: CODES_PER_IP_PER_HOUR,
  windowMs: HOUR_MS,
};
const ADDRESS_LIMIT: RateLimit = {
  name: 'codesPerAddress',
  maxCount: CODES_PER_ADDRESS_PER_HOUR,
  windowMs: HOUR_MS,
};
const OVERALL_LIMIT: RateLimit = {
  name: 'codesOverall',
  maxCount: CODES_PER_HOUR,
  windowMs: HOUR_MS,
};

/** Never looks the account up, so known and unknown addresses get the same reply. */
export async function requestCode(
  {email, language}: ApiRequest<'requestCode'>,
  ipAddress: string,
  mailer: Mailer,
  now = Date.now(),
): Promise<ApiResponse<'requestCode'>> {
  // In this order, so that one refused caller does not use up the shared limits.
  await consumeRateLimit(IP_LIMIT, ipAddress, now);
  await consumeRateLimit(ADDRESS_LIMIT, email, now);
  await consumeRateLimit(OVERALL_LIMIT, 'all', now);

  const message = createCodeMessage(email, language, {
    code: await issueCode(email, now),
    validMinutes: CODE_VALID_MINUTES,
  });
  if (!(await mailer.sendMail(message))) {
    // Without a stored code, the user can retry at once.
    await getCodeRef(email).delete();
    throw new AppError('mailFailed', 'The mail server did not accept the code');
  }
  return {retryAfterSeconds: RESEND_DELAY_SECONDS};
}

export async function verifyCode({
  email,
  code,
}: ApiRequest<'verifyCode'>): Promise<ApiResponse<'verifyCode'>> {
  await consumeCode(email, code);
  const userId = await getOrCreateUserId(email);
  return {userId, token: await createSessionToken({uid: userId, email})};
}
