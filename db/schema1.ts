/** Creates schema 1. It is released: change the schema by adding a migration in db/migrations.ts. */
export const CREATE_SCHEMA_1 = `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    theme TEXT NOT NULL CHECK (theme IN ('system', 'light', 'dark')),
    highContrast INTEGER NOT NULL CHECK (highContrast IN (0, 1)),
    textSize TEXT NOT NULL CHECK (textSize IN ('s', 'm', 'l')),
    language TEXT NOT NULL CHECK (language IN ('ko', 'en')),
    focusHoursPerDay INTEGER NOT NULL CHECK (focusHoursPerDay BETWEEN 1 AND 12),
    countWeekends INTEGER NOT NULL CHECK (countWeekends IN (0, 1)),
    skipKoreanHolidays INTEGER NOT NULL CHECK (skipKoreanHolidays IN (0, 1)),
    reminderTime TEXT NOT NULL CHECK (reminderTime GLOB '[0-2][0-9]:[0-5][0-9]'),
    dailySummary INTEGER NOT NULL CHECK (dailySummary IN (0, 1)),
    schemaVersion INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE deviceState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    hasRequestedPermission INTEGER NOT NULL CHECK (hasRequestedPermission IN (0, 1)),
    isReminderBannerDismissed INTEGER NOT NULL CHECK (isReminderBannerDismissed IN (0, 1)),
    hasChangesSinceSnapshot INTEGER NOT NULL CHECK (hasChangesSinceSnapshot IN (0, 1)),
    lastExportedAt TEXT,
    unexportedSince TEXT
  ) STRICT;

  CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL UNIQUE COLLATE NOCASE CHECK (length(name) BETWEEN 1 AND 40),
    color TEXT NOT NULL CHECK (color LIKE '#%'),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE recurrences (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
    notes TEXT NOT NULL CHECK (length(notes) <= 2000),
    projectId TEXT REFERENCES projects (id) ON DELETE SET NULL,
    dueTime TEXT CHECK (dueTime GLOB '[0-2][0-9]:[0-5][0-9]'),
    effortHours REAL NOT NULL CHECK (effortHours BETWEEN 0.5 AND 500),
    bufferDays INTEGER NOT NULL CHECK (bufferDays BETWEEN 0 AND 60),
    checkpoints TEXT NOT NULL CHECK (json_type(checkpoints) = 'array'),
    frequency TEXT NOT NULL CHECK (frequency IN ('weekly', 'biweekly', 'monthly', 'yearly')),
    anchorDate TEXT NOT NULL CHECK (anchorDate IS date(anchorDate)),
    anchorIndex INTEGER NOT NULL CHECK (anchorIndex >= 0),
    endDate TEXT CHECK (endDate IS date(endDate)),
    skippedIndexes TEXT NOT NULL CHECK (json_type(skippedIndexes) = 'array'),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE tasks (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
    notes TEXT NOT NULL CHECK (length(notes) <= 2000),
    projectId TEXT REFERENCES projects (id) ON DELETE SET NULL,
    dueDate TEXT NOT NULL CHECK (dueDate IS date(dueDate)),
    dueTime TEXT CHECK (dueTime GLOB '[0-2][0-9]:[0-5][0-9]'),
    effortHours REAL NOT NULL
      CHECK (effortHours BETWEEN 0.5 AND 500 AND effortHours * 2 = CAST(effortHours * 2 AS INTEGER)),
    bufferDays INTEGER NOT NULL CHECK (bufferDays BETWEEN 0 AND 60),
    startBy TEXT NOT NULL CHECK (startBy < dueDate),
    status TEXT NOT NULL CHECK (status IN ('not_started', 'in_progress', 'done', 'archived')),
    progressPercent INTEGER NOT NULL CHECK (progressPercent BETWEEN 0 AND 100),
    startedAt TEXT,
    completedAt TEXT,
    recurrenceId TEXT REFERENCES recurrences (id) ON DELETE CASCADE,
    occurrenceIndex INTEGER CHECK ((occurrenceIndex IS NULL) = (recurrenceId IS NULL)),
    notificationId TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX tasksByProject ON tasks (projectId);
  CREATE INDEX tasksByRecurrence ON tasks (recurrenceId) WHERE recurrenceId IS NOT NULL;

  CREATE TABLE checkpoints (
    id TEXT PRIMARY KEY,
    taskId TEXT NOT NULL REFERENCES tasks (id) ON DELETE CASCADE,
    date TEXT NOT NULL CHECK (date IS date(date)),
    label TEXT NOT NULL CHECK (length(label) <= 120),
    targetPercent INTEGER NOT NULL CHECK (targetPercent BETWEEN 0 AND 100),
    actualPercent INTEGER CHECK (actualPercent BETWEEN 0 AND 100),
    reviewedAt TEXT,
    notificationId TEXT,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX checkpointsByTask ON checkpoints (taskId);

  CREATE TABLE waitingItems (
    id TEXT PRIMARY KEY,
    subject TEXT NOT NULL CHECK (length(subject) BETWEEN 1 AND 120),
    waitingOn TEXT NOT NULL CHECK (length(waitingOn) <= 120),
    sentDate TEXT NOT NULL CHECK (sentDate IS date(sentDate)),
    expectedDate TEXT NOT NULL CHECK (expectedDate IS date(expectedDate) AND expectedDate >= sentDate),
    linkedTaskId TEXT REFERENCES tasks (id) ON DELETE SET NULL,
    notes TEXT NOT NULL CHECK (length(notes) <= 2000),
    status TEXT NOT NULL CHECK (status IN ('waiting', 'followed_up', 'received')),
    followUpCount INTEGER NOT NULL CHECK (followUpCount >= 0),
    receivedAt TEXT,
    notificationId TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX waitingItemsByTask ON waitingItems (linkedTaskId);

  CREATE TABLE nonWorkingDays (
    id TEXT PRIMARY KEY,
    startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
    endDate TEXT NOT NULL CHECK (endDate IS date(endDate) AND endDate >= startDate),
    label TEXT NOT NULL CHECK (length(label) <= 120),
    updatedAt TEXT NOT NULL
  ) STRICT;
`;
