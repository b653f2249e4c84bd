import type {Language} from '../../../src/models/common.model';
import type {MailMessage} from './mailer';

export function createCodeMessage(
  to: string,
  language: Language,
  {code, validMinutes}: {code: string; validMinutes: number},
): MailMessage {
  const {subject, paragraphs} = {
    id: {
      subject: `Kode Lacinota Anda: ${code}`,
      paragraphs: [
        `Kode Lacinota Anda: ${code}`,
        `Kode ini berlaku ${validMinutes} menit dan hanya bisa dipakai sekali. Jangan berikan kepada siapa pun, termasuk yang mengaku dari Lacinota.`,
        'Jika Anda tidak memintanya, abaikan email ini.',
      ],
    },
    en: {
      subject: `Your Lacinota code: ${code}`,
      paragraphs: [
        `Your Lacinota code: ${code}`,
        `It works once, within ${validMinutes} minutes. Do not give it to anyone, even someone who says they are from Lacinota.`,
        'If you did not ask for it, ignore this email.',
      ],
    },
  }[language];
  return {to, subject, text: paragraphs.join('\n\n')};
}

function quoteName(name: string): string {
  return `"${name.replace(/\s+/g, ' ')}"`;
}

export function createInvitationMessage(
  to: string,
  language: Language,
  {inviterEmail, storeNames}: {inviterEmail: string; storeNames: string[]},
): MailMessage {
  const stores = storeNames.map(quoteName).join(', ');
  const {subject, paragraphs} = {
    id: {
      subject: 'Undangan bergabung di Lacinota',
      paragraphs: [
        `${inviterEmail} mengundang Anda bekerja di ${stores}.`,
        `Pasang aplikasi Lacinota, lalu masuk dengan ${to}. Tokonya akan langsung terbuka.`,
        'Jika Anda tidak mengenal pengundangnya, abaikan email ini.',
      ],
    },
    en: {
      subject: 'You are invited to Lacinota',
      paragraphs: [
        `${inviterEmail} has invited you to work at ${stores}.`,
        `Install the Lacinota app and sign in with ${to}. The store will open straight away.`,
        'If you do not know the sender, ignore this email.',
      ],
    },
  }[language];
  return {to, subject, text: paragraphs.join('\n\n')};
}
