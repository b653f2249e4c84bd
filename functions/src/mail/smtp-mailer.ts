import * as logger from 'firebase-functions/logger';
import {createTransport} from 'nodemailer';
import {
  MAIL_FROM,
  SMTP_HOST,
  SMTP_PASSWORD,
  SMTP_PORT,
  SMTP_REQUIRE_TLS,
  SMTP_USER,
} from '../settings';
import type {Mailer} from './mailer';

const IMPLICIT_TLS_PORT = 465;
const TIMEOUT_MS = 10_000;

export const smtpMailer: Mailer = {
  async sendMail(message) {
    const transport = createTransport({
      host: SMTP_HOST.value(),
      port: SMTP_PORT.value(),
      secure: SMTP_PORT.value() === IMPLICIT_TLS_PORT,
      requireTLS: SMTP_REQUIRE_TLS.value(),
      auth: {user: SMTP_USER.value(), pass: SMTP_PASSWORD.value()},
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    });
    try {
      await transport.sendMail({...message, from: MAIL_FROM.value()});
      return true;
    } catch (error) {
      // The error's message can quote the recipient, so it is not logged.
      const {code, command, responseCode} = Object(error);
      logger.error('SMTP delivery failed', {code, command, responseCode});
      return false;
    }
  },
};
