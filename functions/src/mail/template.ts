import { renderButton, renderLayout, renderLink, renderParagraph, type Link } from '../web/html';
import type { MailMessage } from './mailer';

export interface MailContent {
  subject: string;
  paragraphs: string[];
  button: Link;
  unsubscribeUrl: string | null;
}

export function renderMail(
  to: string,
  { subject, paragraphs, button, unsubscribeUrl }: MailContent,
): MailMessage {
  const textBlocks = [...paragraphs, `${button.label}: ${button.url}`];
  const htmlBlocks = [...paragraphs.map(renderParagraph), renderButton(button)];
  const headers: MailMessage['headers'] = {};
  if (unsubscribeUrl) {
    textBlocks.push(`Unsubscribe: ${unsubscribeUrl}`);
    htmlBlocks.push(renderLink({ label: 'Unsubscribe', url: unsubscribeUrl }));
    headers['List-Unsubscribe'] = `<${unsubscribeUrl}>`;
    headers['List-Unsubscribe-Post'] = 'List-Unsubscribe=One-Click';
  }
  return {
    to,
    subject,
    headers,
    text: textBlocks.join('\n\n'),
    html: renderLayout(subject, htmlBlocks),
  };
}
