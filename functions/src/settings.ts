import {
  defineBoolean,
  defineInt,
  defineSecret,
  defineString,
} from 'firebase-functions/params';

export const REGION = defineString('REGION', {default: 'asia-southeast2'});

export const SIGN_IN_CODE_KEY = defineSecret('SIGN_IN_CODE_KEY');

export const MAIL_FROM = defineString('MAIL_FROM');
export const SMTP_HOST = defineString('SMTP_HOST');
export const SMTP_PORT = defineInt('SMTP_PORT', {default: 587});
export const SMTP_USER = defineString('SMTP_USER');
export const SMTP_PASSWORD = defineSecret('SMTP_PASSWORD');
export const SMTP_REQUIRE_TLS = defineBoolean('SMTP_REQUIRE_TLS', {
  default: true,
});

export const CODES_PER_ADDRESS_PER_HOUR = defineInt(
  'CODES_PER_ADDRESS_PER_HOUR',
  {default: 10},
);
// Mobile carriers put many customers behind one IP address.
export const CODES_PER_IP_PER_HOUR = defineInt('CODES_PER_IP_PER_HOUR', {
  default: 60,
});
export const CODES_PER_HOUR = defineInt('CODES_PER_HOUR', {default: 2000});
export const WRONG_CODES_PER_ADDRESS_PER_DAY = defineInt(
  'WRONG_CODES_PER_ADDRESS_PER_DAY',
  {default: 15},
);
export const INVITATIONS_PER_OWNER_PER_DAY = defineInt(
  'INVITATIONS_PER_OWNER_PER_DAY',
  {default: 30},
);
export const INVITATIONS_PER_ADDRESS_PER_DAY = defineInt(
  'INVITATIONS_PER_ADDRESS_PER_DAY',
  {default: 5},
);
