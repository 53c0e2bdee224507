import { addMilliseconds, DAY_MS, HOUR_MS, type RateLimit } from '@jabstep/shared';
import type { Handler } from '../api/context';
import { enqueueMail } from '../mail/outbox';
import { getRateCounter } from '../platform/rateLimit';
import { adminAuth, findUser } from './users';

const RESET_LINK_LIFETIME_MS = HOUR_MS;
const RESET_LIMIT_PER_ADDRESS: RateLimit = { maxCalls: 5, windowMs: HOUR_MS };

export const sendVerificationMail: Handler<'sendVerificationMail'> = async (
  _input,
  { account, now },
) => {
  const user = await findUser({ uid: account.uid });
  if (!user?.email || user.emailVerified) return;
  await enqueueMail(
    { mentionedIds: [user.uid], email: user.email, expiresAt: addMilliseconds(now, DAY_MS) },
    {
      subject: 'Verify your e-mail',
      paragraphs: [
        'Verify this address and we can remind you when a game is waiting for your answer.',
        'If you did not sign up for Jabstep, ignore this mail.',
      ],
      button: {
        label: 'Verify e-mail',
        url: await adminAuth.generateEmailVerificationLink(user.email),
      },
      unsubscribeUrl: null,
    },
    now,
  );
};

/** The response is the same for known, unknown and rate-limited addresses. */
export const requestPasswordReset: Handler<'requestPasswordReset'> = async ({ email }, { now }) => {
  const rateCounter = getRateCounter(['passwordReset', email], RESET_LIMIT_PER_ADDRESS, now);
  if (!(await rateCounter.admitCall())) return;
  await rateCounter.storeCall();
  const user = await findUser({ email });
  if (!user) return;
  await enqueueMail(
    { mentionedIds: [user.uid], email, expiresAt: addMilliseconds(now, RESET_LINK_LIFETIME_MS) },
    {
      subject: 'Reset your password',
      paragraphs: [
        'Use this link to choose a new Jabstep password. It works once and expires soon.',
        'If you did not ask for it, your password stays as it is.',
      ],
      button: { label: 'Choose a password', url: await adminAuth.generatePasswordResetLink(email) },
      unsubscribeUrl: null,
    },
    now,
  );
};
