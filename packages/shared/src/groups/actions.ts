import { object, string } from 'yup';
import {
  declareResult,
  type ActionDefinitions,
  type CreatedResult,
  type PageInfo,
} from '../contract/definition';
import {
  createEnumField,
  createNameField,
  createTextField,
  cursorField,
  emptyInputSchema,
  flagField,
  getEnumValues,
  idField,
  searchQueryField,
} from '../contract/fields';
import type { PlayerCard } from '../players/model';
import {
  GROUP_TYPE_LABELS,
  GROUP_VISIBILITY_LABELS,
  INVITE_CODE_LENGTH,
  type GroupRole,
  type GroupSummary,
} from './model';

export const groupDetailsSchema = object({
  name: createNameField({ label: 'Group name', minLength: 3, maxLength: 40 }, 'Name the group.'),
  type: createEnumField(getEnumValues(GROUP_TYPE_LABELS), 'Pick gym, school or crew.'),
  visibility: createEnumField(getEnumValues(GROUP_VISIBILITY_LABELS), 'Pick who can join.'),
});

/** Accepts a code in any letter case, with spaces or dashes, or a whole invite link. */
function normalizeInviteCode(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  return value
    .slice(value.lastIndexOf('/') + 1)
    .replace(/[^a-z0-9]/gi, '')
    .toUpperCase();
}

const inviteCodeField = string()
  .transform(normalizeInviteCode)
  .length(INVITE_CODE_LENGTH, `An invite code has ${INVITE_CODE_LENGTH} letters and digits.`);

export const inviteCodeSchema = object({
  code: inviteCodeField.required('Enter the invite code.'),
});

export const messageTextField = createTextField({
  label: 'A message',
  maxLength: 1000,
  isMultiline: true,
}).required('Write a message.');

const groupIdSchema = object({ groupId: idField });
const memberSchema = groupIdSchema.shape({ playerId: idField });
const groupPageSchema = groupIdSchema.shape({ cursor: cursorField });

export type GroupMemberCard = PlayerCard & { role: GroupRole };

export const groupActions = {
  createGroup: {
    access: 'player',
    rateLimit: 'rareWrite',
    input: groupDetailsSchema,
    result: declareResult<CreatedResult>(),
  },
  updateGroup: {
    access: 'player',
    rateLimit: 'write',
    input: groupDetailsSchema.concat(groupIdSchema),
    result: declareResult(),
  },
  getGroup: {
    access: 'player',
    rateLimit: 'read',
    input: groupIdSchema,
    result: declareResult<GroupSummary & { role: GroupRole | null }>(),
  },
  listMyGroups: {
    access: 'player',
    rateLimit: 'read',
    input: emptyInputSchema,
    result: declareResult<{ groups: GroupSummary[] }>(),
  },
  searchGroups: {
    access: 'player',
    rateLimit: 'read',
    input: object({ query: searchQueryField }),
    result: declareResult<{ groups: GroupSummary[] }>(),
  },
  joinGroup: {
    access: 'player',
    rateLimit: 'write',
    input: groupIdSchema.shape({ code: inviteCodeField }),
    result: declareResult(),
  },
  leaveGroup: {
    access: 'player',
    rateLimit: 'write',
    input: groupIdSchema,
    result: declareResult(),
  },
  listGroupMembers: {
    access: 'player',
    rateLimit: 'read',
    input: groupPageSchema,
    result: declareResult<PageInfo & { players: GroupMemberCard[] }>(),
  },
  setGroupRole: {
    access: 'player',
    rateLimit: 'write',
    input: memberSchema.shape({ role: createEnumField(['admin', 'member'], 'Pick a role.') }),
    result: declareResult(),
  },
  removeGroupMember: {
    access: 'player',
    rateLimit: 'write',
    input: memberSchema.shape({ isBanned: flagField }),
    result: declareResult(),
  },
  listGroupBans: {
    access: 'player',
    rateLimit: 'read',
    input: groupPageSchema,
    result: declareResult<PageInfo & { players: PlayerCard[] }>(),
  },
  liftGroupBan: {
    access: 'player',
    rateLimit: 'write',
    input: memberSchema,
    result: declareResult(),
  },
  /** Returns the group's current invite, creating one if none is valid. */
  getGroupInvite: {
    access: 'player',
    rateLimit: 'write',
    input: groupIdSchema,
    result: declareResult<{ code: string; expiresAt: string }>(),
  },
  revokeGroupInvites: {
    access: 'player',
    rateLimit: 'write',
    input: groupIdSchema,
    result: declareResult(),
  },
  previewGroupInvite: {
    access: 'player',
    rateLimit: 'write',
    input: inviteCodeSchema,
    result: declareResult<GroupSummary>(),
  },
  sendMessage: {
    access: 'player',
    rateLimit: 'frequentWrite',
    input: groupIdSchema.shape({ clientId: idField, text: messageTextField }),
    result: declareResult<CreatedResult>(),
  },
  deleteMessage: {
    access: 'player',
    rateLimit: 'frequentWrite',
    input: groupIdSchema.shape({ messageId: idField }),
    result: declareResult(),
  },
} satisfies ActionDefinitions;
