import { getLocalUrl } from '../../dev/environment';

/** Returns the mail that the local inbox has received for `email`, newest first. */
export async function readMail(email) {
  const mails = await (await fetch(`${getLocalUrl('inbox')}/mail.json`)).json();
  return mails.filter(({ to }) => to === email);
}

export function extractLink(text) {
  return text.match(/https?:\/\/\S+/)[0];
}
