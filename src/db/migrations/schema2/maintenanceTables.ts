const REMINDERS = `
  CREATE TABLE newReminders (
    id TEXT PRIMARY KEY,
    -- NULL for the reminder of a document that belongs to all vehicles.
    vehicleId TEXT REFERENCES vehicles (id) ON DELETE CASCADE,
    title TEXT NOT NULL CHECK (length(title) > 0),
    kind TEXT NOT NULL CHECK (kind IN ('date', 'odometer', 'both')),
    dueDate TEXT CHECK (dueDate IS date(dueDate)),
    dueOdometer REAL CHECK (dueOdometer >= 0),
    repeatMonths INTEGER CHECK (repeatMonths > 0),
    repeatDistance REAL CHECK (repeatDistance > 0),
    repeatsFromDueDate INTEGER NOT NULL CHECK (repeatsFromDueDate IN (0, 1)),
    recurrenceStartDate TEXT CHECK (recurrenceStartDate IS date(recurrenceStartDate)),
    notes TEXT,
    isDone INTEGER NOT NULL CHECK (isDone IN (0, 1)),
    expenseCategory TEXT NOT NULL,
    documentType TEXT,
    dueEntryDate TEXT CHECK (dueEntryDate IS date(dueEntryDate)),
    snoozeDate TEXT CHECK (snoozeDate IS date(snoozeDate)),
    CHECK ((dueDate IS NULL) = (kind = 'odometer')),
    CHECK ((dueOdometer IS NULL) = (kind = 'date'))
  ) STRICT;
  INSERT INTO newReminders
    SELECT reminders.*,
      CASE
        WHEN documents.type = 'insurance' OR reminders.title LIKE '%insurance%' THEN 'insurance'
        WHEN ' ' || reminders.title || ' ' LIKE '% tax %' THEN 'tax'
        ELSE 'service'
      END,
      coalesce(documents.type, iif(reminders.title IN ('Insurance', 'Inspection'), lower(reminders.title), NULL)),
      date('now', 'localtime'), NULL
    FROM reminders LEFT JOIN documents ON documents.reminderId = reminders.id ORDER BY reminders.rowid;
  DROP TABLE reminders;
  ALTER TABLE newReminders RENAME TO reminders;
  CREATE INDEX remindersByVehicle ON reminders (vehicleId);
`;

// Each record of schema 1 becomes a record with one job, and a Service expense without a record gains one with none.
const SERVICE_RECORDS = `
  CREATE TABLE serviceRecords (
    id TEXT PRIMARY KEY,
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    date TEXT NOT NULL CHECK (date IS date(date)),
    odometer REAL CHECK (odometer >= 0),
    isOdometerConfirmed INTEGER NOT NULL DEFAULT 0 CHECK (isOdometerConfirmed IN (0, 1)),
    category TEXT NOT NULL,
    workshop TEXT,
    notes TEXT,
    importBatchId TEXT REFERENCES importBatches (id) ON DELETE CASCADE,
    createdAt TEXT NOT NULL
  ) STRICT;
  INSERT INTO serviceRecords (id, vehicleId, date, odometer, category, notes, createdAt)
    SELECT record.id, record.vehicleId, record.date, record.odometer, coalesce(expenseCategory, 'service'),
      record.notes, coalesce(expenses.createdAt, (SELECT createdAt FROM vehicles WHERE id = record.vehicleId))
    FROM maintenanceRecords AS record
      LEFT JOIN reminders ON reminders.id = record.reminderId
      LEFT JOIN expenses ON expenses.maintenanceRecordId = record.id
    ORDER BY record.rowid;
  INSERT INTO serviceRecords (id, vehicleId, date, odometer, category, notes, createdAt)
    SELECT id, vehicleId, date, odometer, category, note, createdAt
    FROM expenses WHERE category = 'service' AND maintenanceRecordId IS NULL ORDER BY rowid;
  CREATE INDEX serviceRecordsByVehicle ON serviceRecords (vehicleId, date, odometer);

  CREATE TABLE serviceJobs (
    serviceRecordId TEXT NOT NULL REFERENCES serviceRecords (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    title TEXT NOT NULL CHECK (length(title) > 0),
    reminderId TEXT REFERENCES reminders (id) ON DELETE SET NULL,
    -- The reminder's due point before this job. Both are NULL when the due point does not follow this job.
    replacedDueDate TEXT CHECK (replacedDueDate IS date(replacedDueDate)),
    replacedDueOdometer REAL CHECK (replacedDueOdometer >= 0),
    PRIMARY KEY (serviceRecordId, position)
  ) STRICT;
  INSERT INTO serviceJobs (serviceRecordId, position, title, reminderId)
    SELECT id, 0, title, reminderId FROM maintenanceRecords ORDER BY rowid;
  CREATE UNIQUE INDEX serviceJobsByReminder ON serviceJobs (reminderId, serviceRecordId);
`;

// Schema 1 did not store the due points that jobs replaced. They are reconstructed for each reminder whose due point
// is still the one that its latest job gave it. Any other due point counts as entered by the owner.
const REPLACED_DUE_POINTS = `
  CREATE TEMP TABLE latestJobs AS
    SELECT reminders.*, record.id AS latestRecordId, record.date, record.odometer
    FROM reminders JOIN maintenanceRecords AS record ON record.id = (
      SELECT id FROM maintenanceRecords WHERE reminderId = reminders.id ORDER BY date DESC, odometer DESC LIMIT 1
    );

  -- A done reminder still has the due point that its job replaced.
  UPDATE serviceJobs SET replacedDueDate = dueDate, replacedDueOdometer = dueOdometer
    FROM latestJobs WHERE serviceRecordId = latestRecordId AND isDone;

  -- A renewal was due one interval before its current due date.
  UPDATE serviceJobs SET replacedDueDate = date(
      recurrenceStartDate,
      ((strftime('%Y', dueDate) - strftime('%Y', recurrenceStartDate)) * 12
        + strftime('%m', dueDate) - strftime('%m', recurrenceStartDate) - repeatMonths) || ' months',
      'floor'
    )
    FROM latestJobs
    WHERE serviceRecordId = latestRecordId AND repeatsFromDueDate AND repeatMonths IS NOT NULL
      AND recurrenceStartDate IS NOT NULL AND kind = 'date' AND date < dueDate;

  -- The jobs of any other repeating reminder count as done exactly when they were due.
  UPDATE serviceJobs
    SET replacedDueDate = iif(kind = 'odometer', NULL, record.date),
      replacedDueOdometer = iif(kind = 'date', NULL, record.odometer)
    FROM latestJobs, maintenanceRecords AS record
    WHERE record.id = serviceRecordId AND latestJobs.id = record.reminderId AND NOT repeatsFromDueDate
      AND dueDate IS date(latestJobs.date, repeatMonths || ' months', 'floor')
      AND dueOdometer IS latestJobs.odometer + repeatDistance;

  UPDATE reminders SET dueEntryDate = NULL WHERE id IN (
    SELECT reminderId FROM serviceJobs WHERE coalesce(replacedDueDate, replacedDueOdometer) IS NOT NULL
  );
  DROP TABLE latestJobs;
  DROP TABLE maintenanceRecords;
`;

export const MAINTENANCE_CHANGES = REMINDERS + SERVICE_RECORDS + REPLACED_DUE_POINTS;
