export const MAINTENANCE_TABLES = `
  CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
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
    CHECK ((dueDate IS NULL) = (kind = 'odometer')),
    CHECK ((dueOdometer IS NULL) = (kind = 'date'))
  ) STRICT;
  CREATE INDEX remindersByVehicle ON reminders (vehicleId);

  CREATE TABLE maintenanceRecords (
    id TEXT PRIMARY KEY,
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    reminderId TEXT REFERENCES reminders (id) ON DELETE SET NULL,
    title TEXT NOT NULL CHECK (length(title) > 0),
    date TEXT NOT NULL CHECK (date IS date(date)),
    odometer REAL CHECK (odometer >= 0),
    notes TEXT
  ) STRICT;
  CREATE INDEX maintenanceRecordsByVehicle ON maintenanceRecords (vehicleId, date, odometer);
  CREATE INDEX maintenanceRecordsByReminder ON maintenanceRecords (reminderId);
`;
