import {useEffect, useState} from 'react';
import {
  fetchCaughtMail,
  findSignInCode,
  type CaughtMail,
} from '../../mail/caught-mail';
import {Section} from '../../stand-ins/panel/section-parts';
import {readDevConfig} from '../dev-config';

const POLL_INTERVAL_MS = 1000;
const MAX_MAIL_COUNT = 3;

/** Returns null while the mail catcher does not answer. */
function useCaughtMail(): CaughtMail[] | null {
  const [mails, setMails] = useState<CaughtMail[] | null>([]);
  useEffect(() => {
    const {mailUrl} = readDevConfig();
    const timer = setInterval(
      () => fetchCaughtMail(mailUrl).then(setMails, () => setMails(null)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return mails;
}

export function MailSection({onEnterText}: {onEnterText(text: string): void}) {
  const mails = useCaughtMail();
  return (
    <Section title="Caught mail">
      {mails === null && <p>The mail catcher is not running.</p>}
      {mails?.length === 0 && <p>Sign-in codes and invitations arrive here.</p>}
      <ul className="device-log">
        {mails?.slice(0, MAX_MAIL_COUNT).map(mail => {
          const code = findSignInCode(mail);
          return (
            <li key={mail.id} className="device-row mail">
              <details>
                <summary>
                  <b>{mail.subject}</b>
                  <br />
                  {mail.to}, {new Date(mail.receivedAt).toLocaleTimeString()}
                </summary>
                {mail.text}
              </details>
              {code && (
                <button onClick={() => onEnterText(code)}>Enter code</button>
              )}
            </li>
          );
        })}
      </ul>
    </Section>
  );
}
