rules_version = '2';

// Everything not listed here is server-only. A client writes only its own preferences.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function getOwnPlayer() {
      return get(/databases/$(database)/documents/players/$(request.auth.uid)).data;
    }

    function isActivePlayer() {
      return request.auth != null && getOwnPlayer().status == 'active';
    }

    function canSeeGroup(groupId) {
      return groupId in getOwnPlayer().groupIds
        || get(/databases/$(database)/documents/groups/$(groupId)).data.visibility == 'open';
    }

    // A moderator needs no player, but a suspended player cannot moderate.
    function isModerator() {
      return request.auth != null
        && exists(/databases/$(database)/documents/moderators/$(request.auth.uid))
        && (!exists(/databases/$(database)/documents/players/$(request.auth.uid))
          || isActivePlayer());
    }

    match /players/{uid} {
      allow get: if isOwner(uid);

      match /{subcollection}/{id} {
        allow read: if isOwner(uid) && subcollection in ['badges', 'headToHeads', 'notifications'];
      }
    }

    match /ratingHistories/{uid} {
      allow get: if isOwner(uid);
    }

    match /games/{gameId} {
      // A scanned confirmation code can name a game that is still queued on the reporter's phone.
      allow get: if request.auth != null && resource == null;
      allow read: if request.auth != null && request.auth.uid in resource.data.playerIds;
      allow list: if isOwner(resource.data.opponentId);
      allow list: if isOwner(resource.data.reporterId);
      allow list: if resource.data.status == 'disputed' && isModerator();
    }

    match /moderators/{uid} {
      allow get: if isOwner(uid);
    }

    match /reports/{reportId} {
      // A reported player never learns who reported them, even if they are a moderator.
      allow read: if isModerator() && resource.data.targetPlayerId != request.auth.uid;
    }

    match /holdReviews/{playerId} {
      allow read: if isModerator();
    }

    match /signals/{signalId} {
      allow read: if isModerator();
    }

    match /runHeadcounts/{runId} {
      allow get: if isActivePlayer()
        && (resource.data.groupId == null || canSeeGroup(resource.data.groupId));
    }

    match /groups/{groupId}/messages/{messageId} {
      allow read: if isActivePlayer() && groupId in getOwnPlayer().groupIds;
    }

    match /preferences/{uid} {
      allow get: if isOwner(uid);
      allow create, update: if isOwner(uid) && isActivePlayer()
        && request.resource.data.keys().hasOnly(['mutedCategories'])
        && request.resource.data.mutedCategories.size() <= 8
        && request.resource.data.mutedCategories.hasOnly([
          'games', 'badges', 'friends', 'challenges', 'runs', 'groups', 'tournaments', 'reminder_mail'
        ]);

      match /readMarks/{markId} {
        allow get: if isOwner(uid);
        allow create, update: if isOwner(uid) && isActivePlayer()
          && (markId == 'inbox' || markId in getOwnPlayer().groupIds)
          && request.resource.data.keys().hasOnly(['readAt'])
          && request.resource.data.readAt is timestamp;
      }
    }
  }
}
