rules_version = '2';

// Anything that is not matched here is denied, which covers every collection that only the server uses.
// Rules cannot iterate over a list, so list items are validated by the zod schema when they are read.
service cloud.firestore {
  match /databases/{database}/documents {
    // Callers

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isListed(userIds) {
      return request.auth != null && request.auth.uid in userIds;
    }

    // An ID token outlives its deleted account, so the account document has to exist too.
    function isAccountHolder(userId) {
      return isUser(userId) && exists(/databases/$(database)/documents/accounts/$(userId));
    }

    function hasPro() {
      return get(/databases/$(database)/documents/accounts/$(request.auth.uid)).data.planTier == 'pro';
    }

    function canReadDog(dog) {
      return dog.archived == false && (isListed(dog.memberIds) || isUser(dog.trainerId));
    }

    function isDogMember(dog) {
      return dog.archived == false && isListed(dog.memberIds);
    }

    // An owner who is not a member is the trainer of a client who has not joined yet.
    function canWriteAsOwner(record) {
      return isUser(record.ownerId) && (isListed(record.memberIds) || hasPro());
    }

    function canEditDog(dog) {
      return dog.archived == false && canWriteAsOwner(dog);
    }

    // Values

    function hasExactFields(value, names) {
      return value is map && value.keys().hasAll(names) && value.keys().hasOnly(names);
    }

    function changesOnly(names) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(names);
    }

    function isIdenticalResend() {
      return isUser(resource.data.authorId) && request.resource.data == resource.data;
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isRequiredText(value, maxLength) {
      return isText(value, maxLength) && value.matches('(?s).*[^\\s\\pZ\\x{0B}\\x{FEFF}].*');
    }

    function isTitle(value) {
      return isRequiredText(value, 200);
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    // timestamp.date fails for a day that the month does not have.
    function isDate(value) {
      return value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
        && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10])).day() == int(value[8:10]);
    }

    function isTime(value) {
      return value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    function isIntBetween(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    // Up to the year 2200.
    function isEpochMs(value) {
      return isIntBetween(value, 0, 7258118400000);
    }

    function isOptionalDuration(value) {
      return value == null || isIntBetween(value, 1, 720);
    }

    function isList(value, maxSize) {
      return value is list && value.size() <= maxSize;
    }

    function listTaskKinds() {
      return ['exercise', 'meal', 'walk', 'medication', 'management', 'custom'];
    }

    function isAuthoredByCaller(record) {
      return isUser(record.authorId) && isText(record.authorName, 200);
    }

    function isElementContent(content) {
      return content.type in ['skill', 'state', 'activity', 'capability', 'management', 'health']
        && isTitle(content.title)
        && isText(content.body, 20000)
        && isList(content.steps, 100)
        && isText(content.successCriteria, 4000);
    }

    // Written and read by one user

    match /users/{userId} {
      function isProfile(profile) {
        return isTitle(profile.displayName)
          && isRequiredText(profile.timezone, 64)
          && profile.clockFormat in ['device', '12', '24']
          && isList(profile.reminderKinds, 6) && profile.reminderKinds.hasOnly(listTaskKinds())
          && isList(profile.mutedNoticeKinds, 6)
          && profile.mutedNoticeKinds.hasOnly(['message', 'recap', 'session', 'flag', 'doubleDose', 'household'])
          && (profile.assistantConsentAt == null || isEpochMs(profile.assistantConsentAt))
          && isEpochMs(profile.noticesReadAt);
      }

      allow get: if isUser(userId);
      allow update: if isAccountHolder(userId)
        && changesOnly(['displayName', 'timezone', 'clockFormat', 'reminderKinds', 'mutedNoticeKinds',
          'assistantConsentAt', 'noticesReadAt'])
        && isProfile(request.resource.data);

      match /{collectionId}/{documentId} {
        allow read, delete: if isAccountHolder(userId)
          && collectionId in ['readMarks', 'elements', 'programs', 'proposalReviews', 'sessionNotes', 'draftEdits'];
      }

      match /readMarks/{markId} {
        allow create, update: if isAccountHolder(userId)
          && hasExactFields(request.resource.data, ['readAt'])
          && isEpochMs(request.resource.data.readAt);
      }

      match /elements/{elementId} {
        function isElement(element) {
          return hasExactFields(element, ['type', 'title', 'body', 'steps', 'successCriteria', 'links',
              'sourceImportId', 'updatedAt'])
            && isElementContent(element)
            && isList(element.links, 100)
            && (element.sourceImportId == null || isId(element.sourceImportId))
            && isEpochMs(element.updatedAt);
        }
        allow create, update: if isAccountHolder(userId) && isElement(request.resource.data);
      }

      match /programs/{programId} {
        function isProgram(program) {
          return hasExactFields(program, ['title', 'assignments', 'milestones', 'updatedAt'])
            && isTitle(program.title)
            && isList(program.assignments, 50)
            && isList(program.milestones, 50)
            && isEpochMs(program.updatedAt);
        }
        allow create, update: if isAccountHolder(userId) && isProgram(request.resource.data);
      }

      match /proposalReviews/{reviewId} {
        function isReview(review) {
          return hasExactFields(review, ['importId', 'proposalId', 'decision', 'editedContent'])
            && isId(review.importId)
            && isId(review.proposalId)
            && review.decision in ['accepted', 'rejected']
            && (review.editedContent == null
              || (hasExactFields(review.editedContent, ['type', 'title', 'body', 'steps', 'successCriteria'])
                && isElementContent(review.editedContent)));
        }
        allow create, update: if isAccountHolder(userId) && isReview(request.resource.data);
      }

      match /sessionNotes/{sessionId} {
        function isNotes(notes) {
          return hasExactFields(notes, ['text', 'updatedAt'])
            && isText(notes.text, 20000)
            && isEpochMs(notes.updatedAt);
        }
        allow create, update: if isAccountHolder(userId) && isNotes(request.resource.data);
      }

      match /draftEdits/{sessionId} {
        function isDraftEdit(edit) {
          return hasExactFields(edit, ['assessments', 'assignmentChanges', 'recap', 'requestId', 'updatedAt'])
            && isList(edit.assessments, 50)
            && isList(edit.assignmentChanges, 50)
            && isText(edit.recap, 20000)
            && isId(edit.requestId)
            && isEpochMs(edit.updatedAt);
        }
        allow create, update: if isAccountHolder(userId) && isDraftEdit(request.resource.data);
      }
    }

    // Written by the server, read by one user

    match /accounts/{userId} {
      allow get: if isUser(userId);

      match /{collectionId}/{documentId} {
        allow read: if isAccountHolder(userId) && collectionId in ['notices', 'imports', 'sessions', 'drafts'];
      }

      match /imports/{importId}/proposals/{proposalId} {
        allow read: if isAccountHolder(userId);
      }
    }

    // Shared

    match /households/{householdId} {
      allow read: if isListed(resource.data.memberIds) || isListed(resource.data.trainerIds);
    }

    match /availability/{householdId} {
      function getHousehold() {
        return get(/databases/$(database)/documents/households/$(householdId)).data;
      }
      allow get: if isListed(getHousehold().memberIds) || isUser(getHousehold().ownerId);
      allow create, update: if canWriteAsOwner(getHousehold())
        && hasExactFields(request.resource.data, ['windows', 'isManual'])
        && isList(request.resource.data.windows, 70)
        && request.resource.data.isManual is bool;
    }

    match /summaries/{dogId} {
      allow read: if canReadDog(resource.data);
    }

    match /dogs/{dogId} {
      function getDog() {
        return get(/databases/$(database)/documents/dogs/$(dogId)).data;
      }

      function isDogProfile(dog) {
        return isTitle(dog.name)
          && (dog.birthDate == null || isDate(dog.birthDate))
          && (dog.breed == null || isText(dog.breed, 200))
          && (dog.weightKg == null || (dog.weightKg is number && dog.weightKg > 0 && dog.weightKg <= 200))
          && isText(dog.notes, 4000)
          && hasExactFields(dog.safety, ['triggers', 'equipment', 'vetName', 'vetPhone'])
          && isText(dog.safety.triggers, 4000)
          && isText(dog.safety.equipment, 4000)
          && isText(dog.safety.vetName, 200)
          && isText(dog.safety.vetPhone, 200);
      }

      allow read: if canReadDog(resource.data);
      allow update: if canEditDog(resource.data)
        && changesOnly(['name', 'birthDate', 'breed', 'weightKg', 'notes', 'safety'])
        && isDogProfile(request.resource.data);

      match /{collectionId}/{documentId} {
        allow read: if collectionId in ['routineItems', 'schedules', 'assignments', 'tasks', 'logs', 'quickEntries',
            'threads', 'messages', 'skillLevels', 'milestones', 'badges']
          && canReadDog(getDog());
      }

      match /recaps/{sessionId} {
        allow read: if canReadDog(getDog()) && (isUser(getDog().ownerId) || isUser(resource.data.trainerId));
      }

      match /routineItems/{itemId} {
        function isRecurrence(recurrence) {
          return (hasExactFields(recurrence, ['type']) && recurrence.type in ['once', 'daily', 'monthly'])
            || (hasExactFields(recurrence, ['type', 'daysOfWeek']) && recurrence.type == 'weekdays'
              && isList(recurrence.daysOfWeek, 7) && recurrence.daysOfWeek.hasOnly([0, 1, 2, 3, 4, 5, 6]))
            || (hasExactFields(recurrence, ['type', 'intervalDays']) && recurrence.type == 'interval'
              && isIntBetween(recurrence.intervalDays, 2, 366));
        }
        function isRoutineItem(item) {
          return hasExactFields(item, ['kind', 'title', 'dose', 'note', 'slots', 'durationMin', 'recurrence',
              'startDate', 'endDate'])
            && item.kind in listTaskKinds() && item.kind != 'exercise'
            && isTitle(item.title)
            && (item.dose == null || isText(item.dose, 200))
            && isText(item.note, 4000)
            && isList(item.slots, 12)
            && isOptionalDuration(item.durationMin)
            && isRecurrence(item.recurrence)
            && isDate(item.startDate)
            && (item.endDate == null || (isDate(item.endDate) && item.endDate >= item.startDate));
        }
        allow create, update: if canEditDog(getDog()) && isId(itemId) && isRoutineItem(request.resource.data);
        allow delete: if canEditDog(getDog());
      }

      match /schedules/current {
        function isSchedule(schedule) {
          return hasExactFields(schedule, ['placementsByWeekday', 'placementsByDate', 'restDates'])
            && schedule.placementsByWeekday is map
            && schedule.placementsByWeekday.keys().hasOnly(['0', '1', '2', '3', '4', '5', '6'])
            && schedule.placementsByDate is map && schedule.placementsByDate.size() <= 366
            && isList(schedule.restDates, 366);
        }
        allow create, update: if canEditDog(getDog()) && isSchedule(request.resource.data);
      }

      match /logs/{logId} {
        function isTaskDetails(task) {
          return hasExactFields(task, ['kind', 'title', 'dose', 'sourceId', 'slotId', 'assignmentId',
              'scheduledTime', 'durationMin'])
            && task.kind in listTaskKinds()
            && isTitle(task.title)
            && (task.dose == null || isText(task.dose, 200))
            && isId(task.sourceId)
            && isId(task.slotId)
            && (task.assignmentId == null || task.assignmentId == task.sourceId)
            && (task.scheduledTime == null || isTime(task.scheduledTime))
            && isOptionalDuration(task.durationMin);
        }
        function isLog(log) {
          return hasExactFields(log, ['status', 'note', 'durationMin', 'outcome', 'isFlagged', 'stepIndex', 'doneAt',
              'authorId', 'authorName', 'taskId', 'date', 'task', 'undoesLogId', 'seenLogIds', 'loggedAt'])
            && log.status in ['done', 'partial', 'skipped']
            && isText(log.note, 4000)
            && isOptionalDuration(log.durationMin)
            && log.outcome in [null, 'easy', 'ok', 'tooHard']
            && log.isFlagged is bool
            && (log.stepIndex == null || isIntBetween(log.stepIndex, 0, 99))
            && isEpochMs(log.doneAt)
            && isEpochMs(log.loggedAt)
            && isDate(log.date)
            && isTaskDetails(log.task)
            && log.taskId == log.date + '_' + log.task.sourceId + '_' + log.task.slotId
            && (log.undoesLogId == null || isId(log.undoesLogId))
            && isList(log.seenLogIds, 200);
        }
        allow create: if isDogMember(getDog()) && isAuthoredByCaller(request.resource.data)
          && isId(logId) && isLog(request.resource.data);
        allow update: if isIdenticalResend();
      }

      match /quickEntries/{entryId} {
        function isQuickEntry(entry) {
          return hasExactFields(entry, ['authorId', 'authorName', 'kind', 'date', 'note', 'isFlagged', 'createdAt'])
            && entry.kind in ['reaction', 'toilet', 'appetite', 'practice', 'note']
            && isDate(entry.date)
            && isText(entry.note, 4000)
            && entry.isFlagged is bool
            && isEpochMs(entry.createdAt);
        }
        allow create: if isDogMember(getDog()) && isAuthoredByCaller(request.resource.data)
          && isId(entryId) && isQuickEntry(request.resource.data);
        allow update: if isIdenticalResend();
      }

      match /messages/{messageId} {
        function isMessage(message) {
          return hasExactFields(message, ['authorId', 'authorName', 'threadId', 'text', 'createdAt'])
            && isId(message.threadId)
            && isRequiredText(message.text, 4000)
            && isEpochMs(message.createdAt);
        }
        allow create: if (isDogMember(getDog()) || (canReadDog(getDog()) && hasPro()))
          && isAuthoredByCaller(request.resource.data) && isId(messageId) && isMessage(request.resource.data);
        allow update: if isIdenticalResend();
      }
    }
  }
}
