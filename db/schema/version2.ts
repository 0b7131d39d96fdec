/** `upgradeBackup` applies the same rules to a version 1 backup. */
export const UPGRADE_TO_VERSION_2 = `
  ALTER TABLE profile ADD quitlineRegion TEXT;

  ALTER TABLE trackingPeriods ADD sequence INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE trackingPeriods ADD enteredDate TEXT NOT NULL DEFAULT '';
  ALTER TABLE trackingPeriods ADD creditTime TEXT;
  UPDATE trackingPeriods SET
    sequence = (SELECT count(*) FROM trackingPeriods AS other WHERE other.startDate < trackingPeriods.startDate),
    enteredDate = iif(mode = 'quit', (SELECT date(createdAt, 'localtime') FROM profile), startDate);
  UPDATE trackingPeriods SET endDate = NULL WHERE mode != 'quit' AND endDate IN (SELECT startDate FROM trackingPeriods);

  CREATE TABLE priceRevisions (
    effectiveDate TEXT PRIMARY KEY,
    effectiveAt TEXT,
    baselinePerDay REAL NOT NULL,
    perPack INTEGER NOT NULL,
    packPrice REAL NOT NULL
  ) STRICT;
  INSERT INTO priceRevisions
    SELECT effectiveDate, NULL, baselinePerDay, perPack, packPrice FROM profileRevisions AS revision
    WHERE (baselinePerDay, perPack, packPrice) IS NOT (
      SELECT baselinePerDay, perPack, packPrice FROM profileRevisions
      WHERE effectiveDate < revision.effectiveDate ORDER BY effectiveDate DESC LIMIT 1
    );
  CREATE TABLE targetRevisions (effectiveDate TEXT PRIMARY KEY, dailyTarget INTEGER) STRICT;
  INSERT INTO targetRevisions
    SELECT iif(position = 1, min(effectiveDate, (SELECT min(startDate) FROM trackingPeriods)), effectiveDate), dailyTarget
    FROM (
      SELECT *, row_number() OVER byDate AS position, lag(dailyTarget) OVER byDate AS previousTarget
      FROM profileRevisions WINDOW byDate AS (ORDER BY effectiveDate)
    ) WHERE dailyTarget IS NOT previousTarget;
  DROP TABLE profileRevisions;

  ALTER TABLE cigaretteLogs ADD quantity INTEGER NOT NULL DEFAULT 1;
  ALTER TABLE cigaretteLogs ADD isEstimate INTEGER NOT NULL DEFAULT 0;
  DROP INDEX cigaretteLogsByCreation;
  DROP INDEX cigaretteLogsByDate;
  DROP INDEX cigaretteLogsByTrigger;
  CREATE INDEX cigaretteLogsByDate ON cigaretteLogs (localDate, at, pricePerCig, quantity, isEstimate);

  ALTER TABLE dayMarks ADD status TEXT NOT NULL DEFAULT 'smokeFree';
  ALTER TABLE dayMarks ADD enteredDate TEXT NOT NULL DEFAULT '';
  UPDATE dayMarks SET enteredDate = date;

  CREATE TABLE openedRanges (firstDate TEXT PRIMARY KEY, lastDate TEXT NOT NULL) STRICT;
  INSERT INTO openedRanges
    SELECT '1900-01-01', coalesce(date(absenceFirstDate, '-1 day'), lastOpenedDate) FROM deviceState
    UNION ALL
    SELECT date(absenceLastDate, '+1 day'), lastOpenedDate FROM deviceState WHERE absenceLastDate < lastOpenedDate;

  CREATE TABLE promptDismissals ("key" TEXT PRIMARY KEY, date TEXT NOT NULL) STRICT;
  INSERT INTO promptDismissals
    SELECT 'slipRun:' || dismissedSlipRunDate, lastOpenedDate FROM deviceState WHERE dismissedSlipRunDate IS NOT NULL;

  ALTER TABLE deviceState DROP lastOpenedDate;
  ALTER TABLE deviceState DROP absenceFirstDate;
  ALTER TABLE deviceState DROP absenceLastDate;
  ALTER TABLE deviceState DROP dismissedSlipRunDate;
  ALTER TABLE deviceState ADD lastExportAt TEXT;
  ALTER TABLE deviceState ADD provisionalOpenedDate TEXT;
  ALTER TABLE deviceState ADD isWalking INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE deviceState ADD episodeCount INTEGER NOT NULL DEFAULT 0;

  ALTER TABLE shieldAttempts ADD breathingSeconds INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE shieldAttempts ADD reflectionDraft TEXT;
  UPDATE shieldAttempts SET reflectionDraft = reflection, reflection = '' WHERE length(reflection) BETWEEN 1 AND 19;

  ALTER TABLE cravingEvents ADD localDate TEXT NOT NULL DEFAULT '';
  ALTER TABLE cravingEvents ADD waitedSeconds INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE cravingEvents ADD wasStillStrong INTEGER;
  ALTER TABLE cravingEvents ADD logId TEXT;
  UPDATE cravingEvents SET localDate = date(at, 'localtime');
  CREATE INDEX cravingEventsByDate ON cravingEvents (localDate, smoked);

  ALTER TABLE savingsGoals ADD icon TEXT;
  ALTER TABLE savingsGoals ADD changedAt TEXT;
  ALTER TABLE savingsGoals ADD deletedAt TEXT;
  UPDATE savingsGoals SET sortOrder = ranked.position - 1 FROM (
    SELECT id, row_number() OVER (ORDER BY coalesce(reachedAt, purchasedAt) NULLS LAST, sortOrder, rowid) AS position
    FROM savingsGoals
  ) AS ranked WHERE ranked.id = savingsGoals.id;`;
