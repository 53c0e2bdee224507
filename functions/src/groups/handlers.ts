export { liftGroupBan, listGroupBans, removeGroupMember, setGroupRole } from './administration';
export { deleteMessage, sendMessage } from './chat';
export { createGroup, getGroup, listMyGroups, searchGroups, updateGroup } from './directory';
export { getGroupInvite, previewGroupInvite, revokeGroupInvites } from './invites';
export { joinGroup, leaveGroup, listGroupMembers } from './membership';
