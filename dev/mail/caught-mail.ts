export interface CaughtMail {
  id: number;
  to: string;
  subject: string;
  text: string;
  receivedAt: number;
}

/** Returns the catcher's mail, newest first. */
export async function fetchCaughtMail(
  mailUrl: string,
  to?: string,
): Promise<CaughtMail[]> {
  const query = to ? `?to=${encodeURIComponent(to)}` : '';
  const response = await fetch(mailUrl + query);
  return response.json() as Promise<CaughtMail[]>;
}

export function findSignInCode({subject}: CaughtMail): string | undefined {
  return /\d{6}$/.exec(subject)?.[0];
}
