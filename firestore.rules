rules_version = '2';

// Clients only read and create. No rule allows an update or a delete, and a path
// that is not matched here is for Functions alone. A condition that fails to
// evaluate (no session, no member document, a missing field) denies the request.
service cloud.firestore {
  match /databases/{database}/documents {
    // Only verifyCode issues custom tokens.
    function hasCodeSession() {
      return request.auth.token.firebase.sign_in_provider == 'custom';
    }

    match /{path=**}/members/{userId} {
      allow read: if hasCodeSession() && resource.data.userId == request.auth.uid;
    }

    match /stores/{storeId} {
      function getMember() {
        return get(/databases/$(database)/documents/stores/$(storeId)/members/$(request.auth.uid)).data;
      }

      function isMember() {
        return hasCodeSession() && getMember().status == 'active';
      }

      function isOwner() {
        return isMember() && getMember().role == 'owner';
      }

      function hasGrant(grant) {
        return isMember() && (getMember().role == 'owner' || grant in getMember().grants);
      }

      function isOwnerOrSubject(document) {
        return isMember() && (getMember().role == 'owner' || document.data.subjectId == request.auth.uid);
      }

      // After a lost reply, a phone reads its record back to learn whether it arrived.
      function isMissingForMember() {
        return isMember() && resource == null;
      }

      function getRecord() {
        return request.resource.data;
      }

      // `at` is never compared with the server's time: a wrong clock loses no sale.
      function hasEnvelope(id) {
        let record = getRecord();
        return record.id == id
          && record.ownerId == request.auth.uid
          && record.employeeId == request.auth.uid
          && record.syncedAt == request.time
          && record.version == 1;
      }

      // Checks field names only. Every reader validates the values.
      function isKind(kind, requiredFields, optionalFields) {
        let keys = getRecord().keys();
        let fields = requiredFields.concat(['id', 'version', 'at', 'day', 'employeeId',
          'employeeName', 'deviceCode', 'kind', 'ownerId', 'syncedAt']);
        return getRecord().kind == kind
          && keys.hasAll(fields)
          && keys.hasOnly(fields.concat(optionalFields));
      }

      // The bound on `rev` moves with time, so a later edit can always exceed an
      // earlier one. It is a century ahead, so that a wrong clock does not reach it.
      function isPatch(kind, settableFields) {
        return isKind(kind, ['recordId', 'rev', 'set'], [])
          && getRecord().set.keys().hasOnly(settableFields)
          && getRecord().rev <= (request.time + duration.value(36500, 'd')).toMillis();
      }

      function hasJpeg() {
        return getRecord().jpeg is bytes && getRecord().jpeg.size() <= 200000;
      }

      function hasSaleTotal(sale) {
        return sale.total is int
          && sale.total >= 0
          && sale.total == sale.subtotal - sale.discount + (sale.taxIncluded ? 0 : sale.tax);
      }

      // `details` is the JSON text of the sale's other fields. Every reader validates it.
      function isSaleWithDetails(sale) {
        return sale.keys().toSet() == ['kind', 'id', 'version', 'employeeId', 'subtotal', 'discount',
            'taxIncluded', 'tax', 'total', 'details', 'ownerId', 'syncedAt'].toSet()
          && sale.kind == 'sale'
          && sale.details is string
          && sale.details.size() <= 400000;
      }

      // What a phone sends until it is updated.
      function isSaleWithoutDetails(sale) {
        return isKind('sale', ['sequence', 'store', 'customerId', 'customerName', 'lines', 'subtotal',
            'discount', 'taxRate', 'taxName', 'taxIncluded', 'tax', 'total', 'rounding', 'payments',
            'tendered'], ['dueDay', 'customerBalance'])
          && sale.lines.size() >= 1
          && sale.lines.size() <= 1000;
      }

      match /settings/{id} {
        allow read: if isMember();
        allow create: if isOwner() && hasEnvelope(id)
          && isPatch('settings', ['name', 'address', 'phone', 'receiptFooter', 'currency', 'taxRate',
            'taxName', 'taxIncluded', 'cashRounding', 'qrisPayload', 'shiftsEnabled']);
      }

      match /paymentMethods/{id} {
        allow read: if isMember();
        allow create: if isOwner() && hasEnvelope(id)
          && isPatch('paymentMethod', ['name', 'type', 'active', 'cashBookId']);
      }

      match /cashBooks/{id} {
        allow read: if isMember();
        allow create: if isOwner() && hasEnvelope(id)
          && isPatch('cashBook', ['name', 'archived']);
      }

      match /products/{id} {
        function isOwnQuickAdd() {
          return hasGrant('quickAdd') && getRecord().recordId.matches(request.auth.uid + '_.*');
        }

        allow read: if isMember();
        allow create: if (isOwner() || isOwnQuickAdd()) && hasEnvelope(id)
          && isPatch('product', ['name', 'sku', 'barcode', 'category', 'sellPrice', 'unit',
            'trackStock', 'minStock', 'photoId', 'components', 'extraUnits', 'quantityPrices',
            'taxExempt', 'originId', 'archived']);
      }

      match /customers/{id} {
        function isContactEdit() {
          return isMember() && getRecord().set.keys().hasOnly(['name', 'phone', 'note']);
        }

        allow read: if isMember();
        allow create: if (isOwner() || isContactEdit()) && hasEnvelope(id)
          && isPatch('customer', ['name', 'phone', 'note', 'creditLimit', 'archived']);
      }

      match /suppliers/{id} {
        allow read: if hasGrant('suppliers');
        allow create: if hasGrant('suppliers') && hasEnvelope(id)
          && isPatch('supplier', ['name', 'phone', 'address', 'archived']);
      }

      match /costs/{id} {
        allow read: if isOwner();
        allow create: if isOwner() && hasEnvelope(id)
          && isKind('cost', ['type', 'lines'], []);
      }

      match /purchases/{id} {
        allow read: if isOwner();
        allow create: if isOwner() && hasEnvelope(id) && (
          isKind('purchase', ['supplierId', 'supplierName', 'lines', 'total', 'payment', 'note'], ['effectiveAt'])
          || isKind('supplierPayment', ['target', 'payment'], [])
          || isKind('purchaseCancellation', ['target', 'reason'], []));
      }

      match /bookEntries/{id} {
        allow read: if isOwner();
        allow create: if isOwner() && hasEnvelope(id) && (
          isPatch('openingBalance', ['amount'])
          || isKind('capitalEntry', ['cashBookId', 'amount', 'note', 'type'], ['effectiveAt'])
          || isKind('bookTransfer', ['cashBookId', 'amount', 'note', 'targetBookId'], ['effectiveAt']));
      }

      match /cashEntries/{id} {
        allow get: if isMissingForMember();
        allow read: if isOwnerOrSubject(resource);
        allow create: if hasGrant('cashEntries') && isOwnerOrSubject(request.resource) && hasEnvelope(id) && (
          isKind('cashEntry', ['cashBookId', 'amount', 'note', 'type', 'category', 'attachmentIds',
            'subjectId'], ['effectiveAt'])
          || isKind('entryCancellation', ['target', 'reason', 'subjectId'], []));
      }

      match /shifts/{id} {
        allow get: if isMissingForMember();
        allow read: if isOwnerOrSubject(resource);
        allow create: if isOwnerOrSubject(request.resource) && hasEnvelope(id) && (
          isKind('shiftOpen', ['subjectId', 'openingFloat', 'cashBookId'], [])
          || isKind('shiftCash', ['subjectId', 'target', 'amount', 'note'], [])
          || isKind('shiftClose', ['subjectId', 'target', 'closedAt', 'denominations', 'counted', 'expected',
            'figures', 'note'], [])
          || (isOwner()
            && isKind('shiftBooking', ['subjectId', 'target', 'sourceId', 'cashBookId', 'category', 'amount'], [])));
      }

      match /stockMovements/{id} {
        function isGrantedAdjustment() {
          return hasGrant('stockAdjustments') && getRecord().type in ['adjust', 'count'];
        }

        allow read: if isMember();
        allow create: if (isOwner() || isGrantedAdjustment()) && hasEnvelope(id) && (
          isKind('stockMovement', ['type', 'lines'], ['effectiveAt', 'reason', 'note', 'imported', 'otherStore'])
          || isKind('stockCancellation', ['target'], []));
      }

      match /sales/{id} {
        allow read: if isMember();
        allow create: if isMember() && hasEnvelope(id) && hasSaleTotal(getRecord())
          && (isSaleWithDetails(getRecord()) || isSaleWithoutDetails(getRecord()));
      }

      match /payments/{id} {
        allow read: if isMember();
        allow create: if isMember() && hasEnvelope(id)
          && isKind('payment', ['target', 'payment'], ['repaymentId']);
      }

      match /returns/{id} {
        allow read: if isMember();
        allow create: if hasGrant('returns') && hasEnvelope(id)
          && isKind('return', ['target', 'reason', 'lines', 'refunds'], []);
      }

      match /saleAdjustments/{id} {
        allow read: if isMember();
        allow create: if isOwner() && hasEnvelope(id) && (
          isKind('openingDebt', ['customerId', 'customerName', 'total', 'note'], ['dueDay'])
          || isKind('void', ['target', 'reason', 'refunds'], [])
          || isKind('refund', ['target', 'refunds'], [])
          || isKind('writeOff', ['target', 'amount', 'reason'], [])
          || isKind('paymentCorrection', ['target', 'paymentId', 'method'], []));
      }

      match /photos/{id} {
        allow read: if isMember();
        allow create: if hasGrant('quickAdd') && hasEnvelope(id) && hasJpeg()
          && isKind('photo', ['jpeg'], []);
      }

      match /attachments/{id} {
        allow get: if isMissingForMember();
        allow read: if isOwnerOrSubject(resource);
        allow create: if hasGrant('cashEntries') && isOwnerOrSubject(request.resource) && hasEnvelope(id)
          && hasJpeg() && isKind('attachment', ['subjectId', 'jpeg'], []);
      }

      match /history/{collection}/packs/{packIndex} {
        allow get: if isOwner()
          || (hasGrant('suppliers') && collection == 'suppliers')
          || (isMember() && collection in ['settings', 'paymentMethods', 'cashBooks', 'products',
            'customers', 'stockMovements', 'sales', 'payments', 'returns', 'saleAdjustments']);
      }
    }
  }
}
