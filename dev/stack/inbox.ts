import { once } from 'node:events';
import { escape } from 'es-toolkit';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { renderLayout, renderParagraph, renderSubheading } from '../../functions/src/web/html';
import { LOOPBACK_HOST, PORTS } from '../environment';
import type { Supervisor } from './supervisor';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

function renderInbox(mails: ReceivedMail[]): string {
  const blocks = mails.flatMap(({ to, subject, html }) => [
    renderSubheading(`${to} · ${subject}`),
    `<iframe title="${escape(subject)}" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="${escape(`<base target="_blank">${html}`)}" width="100%" height="440"></iframe>`,
  ]);
  return renderLayout(
    'Local inbox',
    blocks.length > 0 ? blocks : [renderParagraph('No mail yet.')],
  );
}

/** Accepts mail over SMTP, and serves it newest first: as a page, and as JSON at `/mail.json`. */
export async function startInbox(supervisor: Supervisor): Promise<void> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        mails.unshift({
          to: envelope.rcptTo.map(({ address }) => address).join(', '),
          subject,
          text,
          html: html || '',
        });
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(PORTS.smtp, LOOPBACK_HOST), 'listening');
  supervisor.addCleanup(() => smtpServer.close());

  await supervisor.startHttpServer(PORTS.inbox, (request, response) => {
    const isJson = request.url === '/mail.json';
    response
      .setHeader('Content-Type', isJson ? 'application/json' : 'text/html')
      .end(isJson ? JSON.stringify(mails) : renderInbox(mails));
  });
}
