export interface MailMessage {
  to: string;
  subject: string;
  /** Plain text only, so that users' text can never become markup. */
  text: string;
}

export interface Mailer {
  /** Resolves to whether the mail server accepted `message`. */
  sendMail(message: MailMessage): Promise<boolean>;
}
