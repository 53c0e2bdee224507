import { randomUUID } from 'node:crypto';
import { createSearchKey, createSearchPrefixes } from '@jabstep/shared';
import { orderBy, uniq } from 'es-toolkit';
import type { Handler } from '../api/context';
import { readDocumentsById, readQuery } from '../platform/firestore';
import { assertNoSlurs } from '../platform/slurFilter';
import { runTransaction } from '../platform/transaction';
import { withdrawFromRuns } from '../runs/lifecycle';
import { queryUpcomingRuns } from '../runs/store';
import { addMember } from './membership';
import {
  getMembers,
  groups,
  lockGroupAsAdmin,
  readRole,
  readVisibleGroup,
  summarizeGroup,
} from './store';

const MAX_SEARCH_RESULTS = 25;

export const createGroup: Handler<'createGroup'> = async (details, { viewer, now }) => {
  await assertNoSlurs('name', details.name);
  const id = randomUUID();
  await runTransaction(async (transaction) => {
    transaction.set(groups.doc(id), {
      ...details,
      createdBy: viewer.id,
      memberCount: 0,
      lastMessage: null,
      searchPrefixes: createSearchPrefixes(details.name),
      createdAt: now,
    });
    await addMember(transaction, id, viewer.id, 'admin', now);
  });
  return { id };
};

async function removeNonMembersFromRuns(groupId: string, now: Date): Promise<void> {
  const groupRuns = await readQuery(queryUpcomingRuns(now).where('groupId', '==', groupId));
  const attendeeIds = uniq(groupRuns.flatMap((run) => run.attendeeIds));
  const membersById = await readDocumentsById(getMembers(groupId), attendeeIds);
  for (const playerId of attendeeIds.filter((id) => !membersById.has(id))) {
    await withdrawFromRuns(playerId, (run) => run.groupId === groupId, now);
  }
}

export const updateGroup: Handler<'updateGroup'> = async (
  { groupId, ...details },
  { viewer, now },
) => {
  await assertNoSlurs('name', details.name);
  await runTransaction(async (transaction) => {
    await lockGroupAsAdmin(transaction, groupId, viewer.id);
    transaction.update(groups.doc(groupId), {
      ...details,
      searchPrefixes: createSearchPrefixes(details.name),
    });
  });
  if (details.visibility === 'invite') await removeNonMembersFromRuns(groupId, now);
};

export const getGroup: Handler<'getGroup'> = async ({ groupId }, { viewer }) => {
  const [group, role] = await Promise.all([
    readVisibleGroup(viewer, groupId),
    readRole(groupId, viewer.id),
  ]);
  return { ...summarizeGroup(viewer, group), role };
};

export const listMyGroups: Handler<'listMyGroups'> = async (_input, { viewer }) => {
  const groupsById = await readDocumentsById(groups, viewer.groupIds);
  const ownGroups = orderBy(
    [...groupsById.values()],
    [(group) => group.lastMessage?.createdAt ?? group.createdAt],
    ['desc'],
  );
  return { groups: ownGroups.map((group) => summarizeGroup(viewer, group)) };
};

export const searchGroups: Handler<'searchGroups'> = async ({ query }, { viewer }) => {
  const matches = await readQuery(
    groups
      .where('visibility', '==', 'open')
      .where('searchPrefixes', 'array-contains', createSearchKey(query))
      .orderBy('memberCount', 'desc')
      .limit(MAX_SEARCH_RESULTS),
  );
  return { groups: matches.map((group) => summarizeGroup(viewer, group)) };
};
