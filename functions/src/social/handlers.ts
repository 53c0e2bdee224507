export { blockPlayer, listBlockedPlayers, unblockPlayer } from './blocks';
export { acceptFriend, listFriends, removeFriend, requestFriend } from './friends';
export { reportPlayer } from './reports';
