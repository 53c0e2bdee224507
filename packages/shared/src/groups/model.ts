export const GROUP_TYPE_LABELS = { gym: 'Gym', school: 'School', crew: 'Crew' } as const;
export type GroupType = keyof typeof GROUP_TYPE_LABELS;

export const GROUP_VISIBILITY_LABELS = { open: 'Open', invite: 'Invite only' } as const;
export type GroupVisibility = keyof typeof GROUP_VISIBILITY_LABELS;

export type GroupRole = 'admin' | 'member';

export const MAX_GROUP_MEMBERS = 500;
export const MAX_GROUPS_PER_PLAYER = 30;
export const INVITE_CODE_LENGTH = 8;

export interface GroupSummary {
  id: string;
  name: string;
  type: GroupType;
  visibility: GroupVisibility;
  memberCount: number;
  /** When another visible player last wrote in the chat. `null` for non-members. */
  lastMessageAt: string | null;
}

/** The `groups/{groupId}/messages/{id}` document. */
export interface ChatMessage {
  id: string;
  groupId: string;
  clientId: string;
  authorId: string;
  /** `null` once the message is deleted. */
  text: string | null;
  createdAt: Date;
}
