export const DRIVING_CHANGES = `
  ALTER TABLE audioDevices ADD COLUMN vehicleId TEXT REFERENCES vehicles (id) ON DELETE SET NULL;
  ALTER TABLE soundSettings ADD COLUMN opensDrivingMode INTEGER NOT NULL DEFAULT 0 CHECK (opensDrivingMode IN (0, 1));

  -- A vehicle without a row plays the sound that soundSettings selects.
  CREATE TABLE vehicleSounds (
    vehicleId TEXT PRIMARY KEY REFERENCES vehicles (id) ON DELETE CASCADE,
    soundId TEXT NOT NULL
  ) STRICT;

  -- The checked items of the one unfinished run. All rows have the same vehicleId and startedAt.
  CREATE TABLE checklistDraftItems (
    itemId TEXT PRIMARY KEY,
    vehicleId TEXT REFERENCES vehicles (id) ON DELETE CASCADE,
    startedAt TEXT NOT NULL
  ) STRICT;
`;
