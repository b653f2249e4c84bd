import {
  EMULATOR_HOST,
  FUNCTIONS_REGION,
  getEmulatorAddress,
  getEmulatorPorts,
  getProjectId,
} from './config';

// Tests and sample logins send many codes from one IP address.
const RAISED_LIMIT = '1000000';

export const FUNCTIONS_SECRETS = {
  SIGN_IN_CODE_KEY: 'emulator-only-key',
  SMTP_PASSWORD: 'emulator-only-password',
};

export function getFunctionsSettings() {
  return {
    REGION: FUNCTIONS_REGION,
    MAIL_FROM: 'lacinota@example.com',
    SMTP_HOST: EMULATOR_HOST,
    SMTP_PORT: String(getEmulatorPorts().smtp),
    SMTP_USER: 'lacinota',
    SMTP_REQUIRE_TLS: 'false',
    CODES_PER_ADDRESS_PER_HOUR: RAISED_LIMIT,
    CODES_PER_IP_PER_HOUR: RAISED_LIMIT,
    CODES_PER_HOUR: RAISED_LIMIT,
    WRONG_CODES_PER_ADDRESS_PER_DAY: '15',
    INVITATIONS_PER_OWNER_PER_DAY: RAISED_LIMIT,
    INVITATIONS_PER_ADDRESS_PER_DAY: RAISED_LIMIT,
  };
}

/** Stops firebase-admin from probing for Google's metadata server. */
export function getNoMetadataEnvironment() {
  return {
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: getEmulatorAddress('mail'),
  };
}

/** Points firebase-admin at the emulators. */
export function getAdminEnvironment() {
  return {
    ...getNoMetadataEnvironment(),
    GCLOUD_PROJECT: getProjectId(),
    FIRESTORE_EMULATOR_HOST: getEmulatorAddress('firestore'),
    FIREBASE_AUTH_EMULATOR_HOST: getEmulatorAddress('auth'),
  };
}
