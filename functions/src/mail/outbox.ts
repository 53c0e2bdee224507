import { addMilliseconds, MINUTE_MS } from '@jabstep/shared';
import { chunk } from 'es-toolkit';
import { onDocumentCreated } from 'firebase-functions/firestore';
import * as logger from 'firebase-functions/logger';
import { getCollection, scanQuery } from '../platform/firestore';
import { defineJob } from '../platform/schedule';
import { mailFrom, smtpUrl } from '../platform/settings';
import { runTransaction } from '../platform/transaction';
import { createSmtpMailer } from './mailer';
import { renderMail, type MailContent } from './template';

const FIRST_RETRY_DELAY_MS = 2 * MINUTE_MS;

const MAX_SMTP_CONNECTIONS = 10;

interface Envelope {
  /** The recipient and every player whom the mail names. Deleting any of them discards the mail. */
  mentionedIds: string[];
  email: string;
  /** Undelivered mail is dropped at this time, when its content is no longer useful. */
  expiresAt: Date;
}

interface OutboxMail extends Envelope {
  id: string;
  content: MailContent;
  attemptCount: number;
  nextAttemptAt: Date;
}

export const mailOutbox = getCollection<OutboxMail>('mailOutbox');

export function buildOutboxMail(envelope: Envelope, content: MailContent, now: Date): OutboxMail {
  return {
    ...envelope,
    id: mailOutbox.doc().id,
    content,
    attemptCount: 0,
    nextAttemptAt: now,
  };
}

/** A trigger sends the mail, so an unreachable SMTP server never delays or fails an action. */
export async function enqueueMail(
  envelope: Envelope,
  content: MailContent,
  now: Date,
): Promise<void> {
  const mail = buildOutboxMail(envelope, content, now);
  await mailOutbox.doc(mail.id).set(mail);
}

/** Schedules the next attempt first, which keeps a concurrent delivery from sending a copy. */
function leaseMail(mailId: string, now: Date): Promise<OutboxMail | undefined> {
  return runTransaction(async (transaction) => {
    const mail = await transaction.get(mailOutbox.doc(mailId));
    if (!mail || (mail.attemptCount > 0 && mail.nextAttemptAt > now)) return undefined;
    if (mail.expiresAt <= now) {
      transaction.delete(mailOutbox.doc(mailId));
      return undefined;
    }
    transaction.update(mailOutbox.doc(mailId), {
      attemptCount: mail.attemptCount + 1,
      nextAttemptAt: addMilliseconds(now, FIRST_RETRY_DELAY_MS * 2 ** mail.attemptCount),
    });
    return mail;
  });
}

async function attemptDelivery(mailId: string, now: Date): Promise<void> {
  const mail = await leaseMail(mailId, now);
  if (!mail) return;
  try {
    await createSmtpMailer(smtpUrl.value(), mailFrom.value()).send(
      renderMail(mail.email, mail.content),
    );
  } catch (error) {
    logger.error(
      `SMTP delivery failed for mailId=${mailId}, attemptCount=${mail.attemptCount + 1}`,
      error,
    );
    return;
  }
  await mailOutbox.doc(mailId).delete();
}

export const deliverNewMail = onDocumentCreated(
  { document: 'mailOutbox/{mailId}', secrets: [smtpUrl] },
  ({ params }) => attemptDelivery(params.mailId, new Date()),
);

export const retryUndeliveredMail = defineJob(
  { schedule: 'every 5 minutes', secrets: [smtpUrl] },
  async (now) => {
    for await (const snapshots of scanQuery(
      mailOutbox.where('nextAttemptAt', '<=', now).orderBy('nextAttemptAt'),
    )) {
      for (const batch of chunk(snapshots, MAX_SMTP_CONNECTIONS)) {
        await Promise.all(batch.map(({ id }) => attemptDelivery(id, now)));
      }
    }
  },
);
