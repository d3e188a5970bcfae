rules_version = '2';

// Whatever is not allowed here is denied. Cloud Functions are not bound by these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function stored(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function isMe(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // An ID token outlives its account by up to an hour, so the user document is what counts.
    function isClimber() {
      return request.auth != null && stored('users', request.auth.uid).deleting == false;
    }

    function isOwner(userId) {
      return isMe(userId) && isClimber();
    }

    // Lets a climber ask for a document of theirs that may not exist.
    function endsWithMyId(id) {
      return id.split('_')[id.split('_').size() - 1] == request.auth.uid;
    }

    function myMembership(teamKind, teamId) {
      return stored('memberships', teamKind + '_' + teamId + '_' + request.auth.uid);
    }

    function isMember(teamKind, teamId) {
      return myMembership(teamKind, teamId).status == 'active';
    }

    function isSteward(teamKind, teamId) {
      return isMember(teamKind, teamId) && myMembership(teamKind, teamId).role == 'steward';
    }

    function isEntrant(challengeId) {
      return exists(/databases/$(database)/documents/entries/$(challengeId + '_' + request.auth.uid));
    }

    function incoming() {
      return request.resource.data;
    }

    function changesOnly(fields) {
      return incoming().diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // People

    match /users/{userId} {
      // Open to a deleted account too: this is how its other devices learn that it is gone.
      allow get: if isMe(userId);
      allow update: if isOwner(userId) && changesOnly(preferenceFields()) && preferenceIsValid(incoming());
    }

    match /users/{userId}/pushTokens/{tokenId} {
      allow read, delete: if isOwner(userId);
      allow create, update: if isOwner(userId)
        && incoming().keys().hasOnly(['token', 'createdAt'])
        && incoming().token is string
        && incoming().token.size() > 0
        && incoming().token.size() <= 4096
        && incoming().createdAt is int;
    }

    match /users/{userId}/alerts/{alertId} {
      allow read, delete: if isOwner(userId);
    }

    match /characters/{userId} {
      allow read: if isClimber();
      allow update: if isOwner(userId)
        && changesOnly(appearanceFields())
        && appearanceIsValid(incoming())
        && isOnePieceASlot(incoming().equipped)
        && isUnlocked(incoming().equipped, resource.data.level);
    }

    match /feedback/{feedbackId} {
      allow read: if isOwner(resource.data.userId);
      // Sending again after a time-out is an update, if the first try landed after all.
      allow create, update: if isOwner(incoming().userId)
        && (resource == null || isMe(resource.data.userId))
        && incoming().keys().hasOnly(feedbackFields().concat(['userId', 'createdAt']))
        && feedbackIsValid(incoming())
        && incoming().createdAt == request.time;
    }

    // Logbooks

    match /ascents/{ascentId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /users/{userId}/deletedAscents/{ascentId} {
      allow read: if isOwner(userId);
    }

    match /saves/{saveId} {
      allow list: if isOwner(resource.data.userId);
      // Judged by the id, since a replay deletes a save that is already gone.
      allow get, delete: if isOwner(saveId.split('_')[0]);
      allow create, update: if isOwner(incoming().userId)
        && incoming().keys().hasOnly(saveTargetFields().concat(['userId', 'createdAt']))
        && saveTargetIsValid(incoming())
        && saveId == incoming().userId + '_' + incoming().targetType + '_' + incoming().targetId
        && incoming().createdAt is int;
    }

    // The catalogue

    match /areas/{areaId} {
      allow read: if isClimber();
    }

    match /guides/{cragId} {
      allow read: if isClimber();
    }

    match /places/{placeId} {
      allow read: if isClimber();
    }

    match /crags/{cragId} {
      allow read: if isClimber();
    }

    match /crags/{cragId}/walls/{wallId} {
      allow read: if isClimber();
    }

    match /crags/{cragId}/sectors/{sectorId} {
      allow read: if isClimber();
    }

    match /routes/{routeId} {
      // Logbooks, saves and links can point at a route that has been removed. One with a reason was never public.
      allow get: if isClimber()
        && (resource == null || (resource.data.status == 'archived' && resource.data.rejectionReason == null));
      allow read: if isClimber()
        && (resource.data.status == 'published'
          || isMe(resource.data.createdBy)
          || request.auth.uid in stored('crags', resource.data.cragId).stewardIds);
    }

    match /routes/{routeId}/projecting/{userId} {
      allow read: if isClimber();
    }

    // A climber has one report a crag and cannot delete it, so its time always holds back the next.
    match /reports/{reportId} {
      allow read: if isClimber();
      allow create, update: if isOwner(incoming().userId)
        && incoming().keys().hasOnly(reportFields().concat(['cragId', 'userId', 'createdAt']))
        && reportIsValid(incoming())
        && reportId == incoming().cragId + '_' + incoming().userId
        && incoming().createdAt == request.time
        && (resource == null || request.time >= resource.data.createdAt + reportGap())
        && exists(/databases/$(database)/documents/crags/$(incoming().cragId));
    }

    // Teams and challenges

    match /memberships/{membershipId} {
      allow get: if isClimber() && endsWithMyId(membershipId);
      allow read: if isClimber()
        && (isMe(resource.data.userId)
          || isSteward(resource.data.teamKind, resource.data.teamId)
          || (resource.data.status == 'active' && isMember(resource.data.teamKind, resource.data.teamId)));
    }

    match /crews/{crewId} {
      allow read: if isClimber();
    }

    match /crews/{crewId}/feed/{ascentId} {
      allow read: if isClimber() && isMember('crew', crewId);
    }

    match /crews/{crewId}/projects/{projectId} {
      allow read: if isClimber() && isMember('crew', crewId);
    }

    match /challenges/{challengeId} {
      allow read: if isClimber() && (isMe(resource.data.organizerId) || isEntrant(challengeId));
    }

    match /entries/{entryId} {
      allow get: if isClimber() && endsWithMyId(entryId);
      allow read: if isClimber()
        && (isMe(resource.data.userId)
          || isEntrant(resource.data.challengeId)
          || isMe(stored('challenges', resource.data.challengeId).organizerId));
    }

    // BEGIN GENERATED from src/domain by `npm run rules`
    function preferenceFields() {
      return ['units', 'gradeSystemRoute', 'gradeSystemBoulder', 'notifyJoinRequests', 'notifyRouteDecisions', 'notifyCrewSends'];
    }

    function preferenceIsValid(data) {
      return data.units in ['metric', 'imperial']
        && data.gradeSystemRoute in ['french', 'yds']
        && data.gradeSystemBoulder in ['font', 'v']
        && data.notifyJoinRequests is bool
        && data.notifyRouteDecisions is bool
        && data.notifyCrewSends is bool;
    }

    function appearanceFields() {
      return ['displayName', 'look', 'equipped'];
    }

    function appearanceIsValid(data) {
      return data.displayName is string
        && data.displayName.trim().size() >= 1
        && data.displayName.replace('[\\x{10000}-\\x{10FFFF}]', '.').size() <= 120
        && data.look.keys().hasOnly(['bodyStyle', 'skin', 'hairStyle', 'hairColor', 'glasses', 'beard', 'top', 'trousers'])
        && data.look.bodyStyle in ['lean', 'sturdy', 'curvy']
        && data.look.skin in ['porcelain', 'peach', 'sand', 'honey', 'bronze', 'sienna', 'umber', 'ebony']
        && data.look.hairStyle in ['crop', 'sweep', 'curls', 'bob', 'ponytail', 'bun', 'braids', 'locs', 'headscarf', 'bald']
        && data.look.hairColor in ['black', 'brown', 'chestnut', 'ginger', 'blond', 'silver', 'teal', 'plum']
        && data.look.glasses in ['none', 'round', 'square', 'shades']
        && data.look.beard in ['none', 'stubble', 'moustache', 'goatee', 'full']
        && data.look.top in ['moss', 'lake', 'ember', 'sun', 'berry', 'heather', 'chalk', 'coal']
        && data.look.trousers in ['earth', 'slate', 'olive', 'dune', 'rust', 'denim', 'wine', 'coal']
        && data.equipped is list
        && data.equipped.hasOnly(['first-lid', 'club-loaner', 'slab-slippers', 'dust-pot', 'breeze', 'clip-joint', 'lace-ups', 'big-bucket', 'alpine-start', 'nut-case', 'twin-straps', 'acorn', 'desert-peak', 'full-rack', 'crack-boots', 'night-owl', 'ibex', 'big-wall', 'talons', 'pocket-yeti', 'rope-gun', 'swifts', 'stardust', 'summit-crown']);
    }

    function unlockLevel(piece) {
      return {
        'first-lid': 2,
        'club-loaner': 4,
        'slab-slippers': 6,
        'dust-pot': 8,
        'breeze': 9,
        'clip-joint': 10,
        'lace-ups': 11,
        'big-bucket': 12,
        'alpine-start': 13,
        'nut-case': 14,
        'twin-straps': 15,
        'acorn': 16,
        'desert-peak': 18,
        'full-rack': 20,
        'crack-boots': 22,
        'night-owl': 24,
        'ibex': 26,
        'big-wall': 28,
        'talons': 30,
        'pocket-yeti': 32,
        'rope-gun': 34,
        'swifts': 36,
        'stardust': 38,
        'summit-crown': 40
      }[piece];
    }

    function isOnePieceASlot(equipped) {
      return equipped.toSet().size() == equipped.size()
        && equipped.toSet().intersection(['first-lid', 'breeze', 'alpine-start', 'desert-peak', 'ibex', 'summit-crown'].toSet()).size() <= 1
        && equipped.toSet().intersection(['club-loaner', 'clip-joint', 'nut-case', 'full-rack', 'big-wall', 'rope-gun'].toSet()).size() <= 1
        && equipped.toSet().intersection(['slab-slippers', 'lace-ups', 'twin-straps', 'crack-boots', 'talons', 'swifts'].toSet()).size() <= 1
        && equipped.toSet().intersection(['dust-pot', 'big-bucket', 'acorn', 'night-owl', 'pocket-yeti', 'stardust'].toSet()).size() <= 1;
    }

    function isUnlocked(equipped, level) {
      return (equipped.size() <= 0 || unlockLevel(equipped[0]) <= level)
        && (equipped.size() <= 1 || unlockLevel(equipped[1]) <= level)
        && (equipped.size() <= 2 || unlockLevel(equipped[2]) <= level)
        && (equipped.size() <= 3 || unlockLevel(equipped[3]) <= level);
    }

    function saveTargetFields() {
      return ['targetType', 'targetId', 'cragId'];
    }

    function saveTargetIsValid(data) {
      return data.targetType in ['crag', 'route']
        && data.targetId is string
        && data.targetId.matches('^[A-Za-z0-9-]{1,64}$')
        && data.cragId is string
        && data.cragId.matches('^[A-Za-z0-9-]{1,64}$');
    }

    function reportFields() {
      return ['crowd', 'parking', 'note'];
    }

    function reportIsValid(data) {
      return data.crowd in ['empty', 'some', 'busy']
        && data.parking in ['free', 'filling', 'full']
        && data.note is string
        && data.note.replace('[\\x{10000}-\\x{10FFFF}]', '.').size() <= 4000;
    }

    function reportGap() {
      return duration.value(30, 'm');
    }

    function feedbackFields() {
      return ['text', 'screenshotKey'];
    }

    function feedbackIsValid(data) {
      return data.text is string
        && data.text.trim().size() >= 1
        && data.text.replace('[\\x{10000}-\\x{10FFFF}]', '.').size() <= 4000
        && (data.screenshotKey is string && data.screenshotKey.trim().size() >= 1 && data.screenshotKey.replace('[\\x{10000}-\\x{10FFFF}]', '.').size() <= 200 || data.screenshotKey == null);
    }
    // END GENERATED
  }
}
