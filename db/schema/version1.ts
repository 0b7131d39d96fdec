export const CREATE_VERSION_1 = `
  CREATE TABLE profile (
    id TEXT PRIMARY KEY, currency TEXT NOT NULL, theme TEXT NOT NULL, remindersOn INTEGER NOT NULL,
    reminderTime TEXT NOT NULL, quitReason TEXT, createdAt TEXT NOT NULL
  ) STRICT;
  CREATE TABLE deviceState (
    id INTEGER PRIMARY KEY CHECK (id = 1), widgetToken TEXT NOT NULL, lastOpenedDate TEXT NOT NULL,
    absenceFirstDate TEXT, absenceLastDate TEXT, dismissedSlipRunDate TEXT,
    activeCravingId TEXT, cravingUpdatedAt TEXT, timerEndsAt TEXT, timerRound INTEGER NOT NULL
  ) STRICT;
  CREATE TABLE trackingPeriods (
    id TEXT PRIMARY KEY, mode TEXT NOT NULL, startAt TEXT NOT NULL, startDate TEXT NOT NULL, endDate TEXT
  ) STRICT;
  CREATE TABLE profileRevisions (
    effectiveDate TEXT PRIMARY KEY, baselinePerDay REAL NOT NULL, perPack INTEGER NOT NULL, packPrice REAL NOT NULL,
    dailyTarget INTEGER
  ) STRICT;
  CREATE TABLE cigaretteLogs (
    id TEXT PRIMARY KEY, at TEXT NOT NULL, localDate TEXT NOT NULL, "trigger" TEXT, note TEXT,
    pricePerCig REAL NOT NULL, createdAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX cigaretteLogsByDate ON cigaretteLogs (localDate, at, pricePerCig);
  CREATE INDEX cigaretteLogsByCreation ON cigaretteLogs (createdAt);
  CREATE INDEX cigaretteLogsByTrigger ON cigaretteLogs ("trigger");
  CREATE TABLE dayMarks (date TEXT PRIMARY KEY) STRICT;
  CREATE TABLE shieldAttempts (
    id TEXT PRIMARY KEY, slipDate TEXT NOT NULL UNIQUE, startedAt TEXT NOT NULL, breathingDone INTEGER NOT NULL,
    walkDone INTEGER NOT NULL, reflection TEXT NOT NULL, completedDate TEXT
  ) STRICT;
  CREATE TABLE cravingEvents (
    id TEXT PRIMARY KEY, at TEXT NOT NULL, localHour INTEGER NOT NULL, toolUsed TEXT NOT NULL, smoked INTEGER,
    "trigger" TEXT, intensityBefore INTEGER, intensityAfter INTEGER, endedAt TEXT
  ) STRICT;
  CREATE INDEX cravingEventsByTime ON cravingEvents (at, smoked);
  CREATE INDEX cravingEventsByTrigger ON cravingEvents ("trigger");
  CREATE TABLE savingsGoals (
    id TEXT PRIMARY KEY, name TEXT NOT NULL, target REAL NOT NULL, createdAt TEXT NOT NULL, reachedAt TEXT,
    purchasedAt TEXT, celebratedAt TEXT, sortOrder INTEGER NOT NULL
  ) STRICT;
  CREATE TABLE milestoneChecks ("key" TEXT PRIMARY KEY, checkedAt TEXT NOT NULL) STRICT;
  CREATE TABLE copingPlans ("trigger" TEXT PRIMARY KEY, text TEXT NOT NULL) STRICT;
  CREATE TABLE tipStates (tipId TEXT PRIMARY KEY, shown INTEGER NOT NULL, helpful INTEGER NOT NULL) STRICT;
  CREATE TABLE tipPurchases (productId TEXT NOT NULL, at TEXT NOT NULL, state TEXT NOT NULL) STRICT;`;
