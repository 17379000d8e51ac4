rules_version = '2';

// A client writes only a document that it owns. Cloud Functions write everything else.
service cloud.firestore {
  match /databases/{database}/documents {
    function getData(collectionId, documentId) {
      return get(/databases/$(database)/documents/$(collectionId)/$(documentId)).data;
    }

    function isUser(authUserId) {
      return request.auth != null && request.auth.uid == authUserId;
    }

    function getCallerMember(academyId) {
      return getData('members', academyId + '_' + request.auth.uid);
    }

    function hasRole(academyId, roles) {
      return request.auth != null && getCallerMember(academyId).role in roles;
    }

    function isOperator(academyId) {
      return hasRole(academyId, ['operator']);
    }

    function isStaff(academyId) {
      return hasRole(academyId, ['operator', 'instructor']);
    }

    function isMember(academyId) {
      return hasRole(academyId, ['operator', 'instructor', 'parent']);
    }

    // Reads guardianIds from the student, so that removing a guardian takes effect at once.
    function isGuardian(data) {
      let student = getData('students', data.studentId);
      return isMember(data.academyId)
        && student.academyId == data.academyId
        && request.auth.uid in student.guardianIds;
    }

    function isStaffOrGuardian(data) {
      return isStaff(data.academyId) || isGuardian(data);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasOnly(keys) && data.keys().hasAll(keys);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    function toMidnight(text) {
      return timestamp.date(int(text[0:4]), int(text[5:7]), int(text[8:10]));
    }

    function toTimestamp(instant) {
      return toMidnight(instant) + duration.time(
        int(instant[11:13]), int(instant[14:16]), int(instant[17:19]), int(instant[20:23]) * 1000000
      );
    }

    function isDate(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}') && toMidnight(value) is timestamp;
    }

    function isInstant(value) {
      return value.matches('.{10}T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9][.][0-9]{3}Z')
        && isDate(value[0:10]);
    }

    // The checks shared by the documents that their author creates.
    function isNewAuthoredDocument(documentId, contentKeys) {
      let data = request.resource.data;
      return hasExactKeys(data, contentKeys.concat(['id', 'academyId', 'authorId', 'createdAt']))
        && documentId.matches('[A-Za-z0-9_-]{1,128}')
        && data.id == documentId
        && isUser(data.authorId)
        && isInstant(data.createdAt);
    }

    // A create that is retried after a lost response arrives as an update that changes nothing.
    function isRetriedCreate() {
      return isUser(resource.data.authorId) && isStaff(resource.data.academyId) && changesOnly([]);
    }

    match /academies/{academyId} {
      allow get: if isMember(academyId);
    }

    match /members/{memberId} {
      allow read: if isUser(resource.data.authUserId)
        || isOperator(resource.data.academyId)
        || (isStaff(resource.data.academyId) && resource.data.role in ['operator', 'instructor']);

      function isValidProfile(data) {
        let categories = ['shuttle', 'attendance', 'tuition', 'schedule', 'news', 'admissions'];
        return isText(data.name, 1, 40)
          && data.phone.matches('010[0-9]{8}')
          && data.locale in ['ko', 'en']
          && (data.pushToken == null || isText(data.pushToken, 1, 4096))
          && hasExactKeys(data.notificationSettings, categories)
          && data.notificationSettings.values().hasOnly([true, false]);
      }

      allow update: if isUser(resource.data.authUserId)
        && changesOnly(['name', 'phone', 'locale', 'pushToken', 'notificationSettings'])
        && isValidProfile(request.resource.data);
    }

    match /deletionRequests/{authUserId} {
      allow get: if isUser(authUserId);
    }

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.recipientId);
      allow update: if isUser(resource.data.recipientId)
        && isMember(resource.data.academyId)
        && changesOnly(['readAt'])
        && isInstant(request.resource.data.readAt);
    }

    match /classSessions/{classId} {
      allow read: if isMember(resource.data.academyId);
    }

    match /classCancellations/{cancellationId} {
      allow read: if isMember(resource.data.academyId);
    }

    match /students/{studentId} {
      allow read: if isStaff(resource.data.academyId)
        || (isMember(resource.data.academyId) && request.auth.uid in resource.data.guardianIds);
    }

    match /attendance/{attendanceId} {
      allow read: if isStaffOrGuardian(resource.data);
    }

    match /absencePatterns/{studentId} {
      allow read: if isStaff(resource.data.academyId);
    }

    match /absenceReports/{reportId} {
      function isValidReport(data) {
        return data.kind in ['absent', 'notRiding']
          && isText(data.reason, 0, 200)
          && isDate(data.startDate)
          && isDate(data.endDate)
          && data.startDate <= data.endDate
          // startDate ends in Korea 15 hours after its UTC midnight, and must not have ended.
          && request.time < toMidnight(data.startDate) + duration.value(15, 'h');
      }

      allow read: if isStaffOrGuardian(resource.data);
      allow create: if isGuardian(request.resource.data)
        && isNewAuthoredDocument(reportId, ['studentId', 'kind', 'startDate', 'endDate', 'reason'])
        && isValidReport(request.resource.data);
      // Withdrawing a report that has begun shortens it, so that its past days stay excused.
      allow update: if isUser(resource.data.authorId)
        && isGuardian(resource.data)
        && changesOnly(['endDate'])
        && isDate(request.resource.data.endDate)
        && request.resource.data.endDate >= resource.data.startDate
        && request.resource.data.endDate <= resource.data.endDate;
      allow delete: if isUser(resource.data.authorId) && isGuardian(resource.data);
    }

    match /progressNotes/{noteId} {
      function isValidNote(data) {
        return getData('students', data.studentId).academyId == data.academyId
          && data.authorName == getCallerMember(data.academyId).name
          && isText(data.body, 1, 500)
          && isText(data.milestone, 0, 40);
      }

      allow read: if isStaffOrGuardian(resource.data);
      allow create: if isStaff(request.resource.data.academyId)
        && isNewAuthoredDocument(noteId, ['studentId', 'authorName', 'body', 'milestone'])
        && isValidNote(request.resource.data);
      allow update: if isRetriedCreate();
      allow delete: if isUser(resource.data.authorId) && isStaff(resource.data.academyId);
    }

    match /announcements/{announcementId} {
      function canAddressClass(data) {
        let classSession = getData('classSessions', data.audienceId);
        return classSession.academyId == data.academyId
          && (isUser(classSession.instructorId) || isOperator(data.academyId));
      }

      function canAddressAudience(data) {
        return (data.audience == 'class' && canAddressClass(data))
          || (data.audience == 'academy' && isOperator(data.academyId) && data.audienceId == null)
          || (data.audience == 'program' && isOperator(data.academyId)
            && data.audienceId in getData('academies', data.academyId).programs);
      }

      allow read: if isStaff(resource.data.academyId);
      allow create: if isStaff(request.resource.data.academyId)
        && isNewAuthoredDocument(announcementId, ['audience', 'audienceId', 'title', 'body'])
        && canAddressAudience(request.resource.data)
        && isText(request.resource.data.title, 1, 60)
        && isText(request.resource.data.body, 1, 2000);
      allow update: if isRetriedCreate();
      allow delete: if isUser(resource.data.authorId) && isStaff(resource.data.academyId);
    }

    match /announcementReceipts/{announcementId} {
      allow read: if isStaff(resource.data.academyId);
    }

    match /shuttleRoutes/{routeId} {
      allow read: if isStaff(resource.data.academyId);
    }

    match /shuttleRuns/{runId} {
      allow read: if isStaff(resource.data.academyId);
    }

    match /rideEvents/{rideEventId} {
      function isAttendantOfRunningRun(data) {
        let run = getData('shuttleRuns', data.runId);
        return isStaff(data.academyId) && isUser(run.attendantId) && run.status == 'running';
      }

      function isForwardStep(before, after) {
        return [before.state, after.state]
            in [['waiting', 'onBoard'], ['waiting', 'absent'], ['onBoard', 'droppedOff']]
          && after.previousState == before.state
          && after.boardedAt == (after.state == 'onBoard' ? after.at : before.boardedAt)
          && after.droppedOffAt == (after.state == 'droppedOff' ? after.at : null);
      }

      // Compares the two tap times, not request.time, so that an undo made offline counts.
      function isUndo(before, after) {
        return before.previousState != null
          && after.state == before.previousState
          && after.previousState == null
          && after.at >= before.at
          && toTimestamp(after.at) - toTimestamp(before.at) <= duration.value(2, 'm')
          && after.boardedAt == (after.state == 'onBoard' ? before.boardedAt : null)
          && after.droppedOffAt == null;
      }

      allow read: if isStaffOrGuardian(resource.data);
      allow update: if isAttendantOfRunningRun(resource.data)
        && changesOnly(['state', 'previousState', 'at', 'by', 'boardedAt', 'droppedOffAt'])
        && isUser(request.resource.data.by)
        && isInstant(request.resource.data.at)
        && (isForwardStep(resource.data, request.resource.data)
          || isUndo(resource.data, request.resource.data));
    }

    match /invoices/{invoiceId} {
      allow read: if isOperator(resource.data.academyId) || isGuardian(resource.data);
    }

    match /tuitionPlans/{studentId} {
      allow read: if isOperator(resource.data.academyId);
    }

    match /paymentAttempts/{attemptId} {
      allow read: if isOperator(resource.data.academyId);
    }

    match /applications/{applicationId} {
      allow read: if isOperator(resource.data.academyId);
    }

    // The id is a secret token that only the applicant holds.
    match /applicationStatuses/{statusToken} {
      allow get: if true;
    }

    match /invites/{inviteId} {
      allow read: if isOperator(resource.data.academyId);
    }

    match /auditLogs/{auditLogId} {
      allow read: if isOperator(resource.data.academyId);
    }
  }
}
