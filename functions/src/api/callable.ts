import { onCall } from 'firebase-functions/https';
import { cursorSecret } from '../platform/settings';
import { executeAction } from './gate';

export const api = onCall(
  { memory: '512MiB', cpu: 1, minInstances: 1, secrets: [cursorSecret] },
  ({ data, auth, rawRequest }) => {
    const account = auth
      ? { uid: auth.uid, signedInAt: new Date(auth.token.auth_time * 1000) }
      : null;
    // Google's front end appends the client address. Earlier entries come from the client.
    const ipAddress = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? '';
    return executeAction(data, { account, ipAddress }, new Date());
  },
);
