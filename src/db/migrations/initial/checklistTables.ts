export const CHECKLIST_TABLES = `
  CREATE TABLE checklistItems (
    id TEXT PRIMARY KEY,
    label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 80),
    position INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE checklistRuns (
    id TEXT PRIMARY KEY,
    vehicleId TEXT REFERENCES vehicles (id) ON DELETE SET NULL,
    startedAt TEXT NOT NULL,
    finishedAt TEXT NOT NULL,
    isComplete INTEGER NOT NULL CHECK (isComplete IN (0, 1))
  ) STRICT;
  CREATE INDEX checklistRunsByVehicle ON checklistRuns (vehicleId, finishedAt);
  CREATE INDEX checklistRunsByTime ON checklistRuns (finishedAt);

  -- A copy of the template at the time of the run; itemId is therefore not a foreign key.
  CREATE TABLE checklistRunItems (
    runId TEXT NOT NULL REFERENCES checklistRuns (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    itemId TEXT NOT NULL,
    label TEXT NOT NULL,
    isChecked INTEGER NOT NULL CHECK (isChecked IN (0, 1)),
    PRIMARY KEY (runId, position)
  ) STRICT;
`;
