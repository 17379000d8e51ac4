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

    function hasRole(academyId, roles) {
      return request.auth != null
        && getData('members', academyId + '_' + request.auth.uid).role in roles;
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

    match /academies/{academyId} {
      allow get: if isMember(academyId);
    }

    match /members/{memberId} {
      allow read: if isUser(resource.data.authUserId)
        || isOperator(resource.data.academyId)
        || (isStaff(resource.data.academyId) && resource.data.role in ['operator', 'instructor']);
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

    match /absenceReports/{reportId} {
      allow read: if isStaffOrGuardian(resource.data);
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
