rules_version = '2';

// What is not allowed here is refused: every delete, `subscriptions`, listing `users`, and any
// write to `users/{uid}`, which holds Pro and is the server's alone.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      // A token outlives a lapse or a deleted account by up to an hour, so the claim is not enough.
      function isProOwner() {
        return isOwner()
          && request.auth.token.get('pro', false) == true
          && get(/databases/$(database)/documents/users/$(uid)).data.proUntil > request.time.toMillis();
      }

      function collections() {
        return [
          'games', 'characters', 'rankEntries', 'playerProfiles', 'rivalSets', 'matchupNotes',
          'notebooks', 'notebookPages', 'techs', 'replays', 'replayNotes', 'focusItems', 'drills',
          'drillLogs', 'plans', 'planSteps', 'quizzes', 'quizCards', 'quizRuns', 'cardReviews',
          'moveRows', 'punishStars'
        ];
      }

      allow get: if isOwner();

      match /sync/head {
        allow get: if isOwner();
        // Its time only rises, so no batch can land behind a cursor that a device already holds.
        // Its count rises by one, so a batch lands only if its device has seen every earlier one.
        allow create, update: if isProOwner()
          && request.resource.data.keys().hasOnly(collections().concat(['at', 'batches']))
          && request.resource.data.batches == (resource == null ? 0 : resource.data.batches) + 1
          && request.resource.data.at == request.time
          && (resource == null || request.time > resource.data.at);
      }

      match /{collection}/{id} {
        function hasSoundEnvelope(record) {
          return record.id == id
            && record.createdAt is int
            && record.updatedAt is int
            && record.deleted is bool
            && record.syncedAt == request.time;
        }

        // Only the rule above moves the head, so Pro is checked once a batch and not once a record.
        // Besides `at`, it takes times for known collections alone, so no other is written.
        function movesHead() {
          let head = getAfter(/databases/$(database)/documents/users/$(uid)/sync/head).data;
          return !(collection in ['at', 'sync'])
            && head.at == request.time
            && head[collection] == request.time;
        }

        allow read: if collection in collections() && isOwner();
        allow create, update: if isOwner()
          && hasSoundEnvelope(request.resource.data)
          && (resource == null || request.resource.data.updatedAt > resource.data.updatedAt)
          && movesHead();
      }
    }
  }
}
