rules_version = '2';

// A path without a match is closed to clients, and no rule allows a delete.
service cloud.firestore {
  match /databases/{database}/documents {
    match /scarves/{documentId} {
      allow read: if isOwner(resource.data.ownerId);
      allow create: if isValidRecord(documentId, request.resource.data)
        && isValidScarf(request.resource.data);
      allow update: if isValidRecord(documentId, request.resource.data)
        && isValidScarf(request.resource.data)
        && canReplaceScarf(resource.data, request.resource.data);
    }

    match /photos/{documentId} {
      allow read: if isOwner(resource.data.ownerId);
      allow create: if isValidRecord(documentId, request.resource.data)
        && isValidPhoto(request.resource.data);
      allow update: if isValidRecord(documentId, request.resource.data)
        && isValidPhoto(request.resource.data)
        && canReplacePhoto(resource.data, request.resource.data);
    }

    match /syncClocks/{ownerId} {
      allow get: if isOwner(ownerId);
      allow create, update: if canWrite(ownerId)
        && request.resource.data == { 'serverTime': request.time };
    }

    // Only the server writes accounts and entitlements.
    match /accounts/{ownerId} {
      allow get: if isOwner(ownerId);
    }

    match /entitlements/{ownerId} {
      allow get: if isOwner(ownerId);
    }

    // Access

    // Only verifyCode issues custom tokens, so enabling another provider grants no access.
    function isOwner(ownerId) {
      return request.auth != null
        && request.auth.uid == ownerId
        && request.auth.token.firebase.sign_in_provider == 'custom';
    }

    // An ID token stays valid for up to an hour after its account is deleted.
    function canWrite(ownerId) {
      return isOwner(ownerId) && exists(/databases/$(database)/documents/accounts/$(ownerId));
    }

    // Precedence. An equal version is accepted, so a client can repeat an unacknowledged write.

    function canReplaceScarf(stored, incoming) {
      return !('isTombstone' in stored)
        && isCompatibleRecord(stored, incoming)
        && isSameOrNewerVersion(stored, incoming);
    }

    // A removed photo takes precedence over every live version.
    function canReplacePhoto(stored, incoming) {
      let wasRemoved = stored.deletedAt != null;
      let isRemoved = incoming.deletedAt != null;
      return isCompatibleRecord(stored, incoming)
        && incoming.scarfId == stored.scarfId
        && (wasRemoved == isRemoved ? isSameOrNewerVersion(stored, incoming) : isRemoved);
    }

    // A client with a lower schemaVersion would erase the fields that it does not know.
    function isCompatibleRecord(stored, incoming) {
      return incoming.ownerId == stored.ownerId && incoming.schemaVersion >= stored.schemaVersion;
    }

    function isSameOrNewerVersion(stored, incoming) {
      return incoming.updatedAt > stored.updatedAt
        || (incoming.updatedAt == stored.updatedAt && incoming.revisionId >= stored.revisionId);
    }

    // Validation. Reading a missing field is an error, so every field is required.
    // The limits mirror core/src/scarf/fields.ts, and the rules tests compare the two.

    function isValidRecord(documentId, record) {
      return canWrite(record.ownerId)
        && isUuid(record.id)
        && documentId == record.ownerId + '_' + record.id
        && isEpochMs(record.updatedAt)
        && isText(record.revisionId, 1, 64)
        && (record.deletedAt == null || isEpochMs(record.deletedAt))
        && isInteger(record.schemaVersion, 1, 9999)
        && record.serverUpdatedAt == request.time;
    }

    function hasOnlyRecordFieldsAnd(record, fieldNames) {
      return record.keys().removeAll(fieldNames).hasOnly([
        'id', 'ownerId', 'updatedAt', 'revisionId', 'deletedAt', 'schemaVersion', 'serverUpdatedAt'
      ]);
    }

    function isValidScarf(scarf) {
      return hasOnlyRecordFieldsAnd(scarf, [
          'designName', 'designer', 'size', 'sizeOther', 'material', 'season', 'year', 'status',
          'notes', 'acquiredOn', 'source', 'priceMinor', 'currency', 'createdAt'
        ])
        && isText(scarf.designName, 1, 120)
        && isOptionalShortText(scarf.designer)
        && scarf['size'] in [null, '45', '65', '70', '90', '140', 'other']
        && isOptionalShortText(scarf.sizeOther)
        && scarf.material in [
          null, 'silk-twill', 'silk-mousseline', 'cashmere-silk', 'wool', 'cotton', 'other'
        ]
        && scarf.season in ['spring-summer', 'autumn-winter', 'none']
        && (scarf.year == null || isInteger(scarf.year, 1930, 9999))
        && scarf.status in ['keep', 'unsure', 'rehome', 'want']
        && isText(scarf.notes, 0, 10000)
        && (scarf.acquiredOn == null || isIsoDate(scarf.acquiredOn))
        && isOptionalShortText(scarf.source)
        && (scarf.priceMinor == null || isInteger(scarf.priceMinor, 0, 999999999999))
        && (scarf.currency == null || scarf.currency.matches('[A-Z]{3}'))
        && isEpochMs(scarf.createdAt);
    }

    function isValidPhoto(photo) {
      return hasOnlyRecordFieldsAnd(photo, ['scarfId', 'remoteKey', 'order', 'width', 'height'])
        && isUuid(photo.scarfId)
        && photo.remoteKey == [photo.ownerId, photo.scarfId, photo.id, 'full.jpg'].join('/')
        && isInteger(photo.order, 0, 9999)
        && isInteger(photo.width, 1, 65535)
        && isInteger(photo.height, 1, 65535);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isOptionalShortText(value) {
      return value == null || isText(value, 0, 200);
    }

    function isInteger(value, minValue, maxValue) {
      return value is int && value >= minValue && value <= maxValue;
    }

    // The maximum is the greatest time that a JavaScript Date can hold.
    function isEpochMs(value) {
      return isInteger(value, 0, 8640000000000000);
    }

    function isUuid(value) {
      return value.matches('(?i)[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}');
    }

    function isIsoDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }
  }
}
