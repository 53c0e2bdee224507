import { getCollection } from '../platform/firestore';

/** A user is a moderator exactly while `moderators/{uid}` exists. */
export const moderators = getCollection<{ id: string; grantedAt: Date }>('moderators');
