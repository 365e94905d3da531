export const VEHICLE_CHANGES = `
  CREATE TABLE newVehicles (
    id TEXT PRIMARY KEY,
    nickname TEXT NOT NULL CHECK (length(nickname) BETWEEN 1 AND 80),
    vin TEXT CHECK (length(vin) = 17),
    make TEXT,
    model TEXT,
    year INTEGER,
    plate TEXT,
    color TEXT NOT NULL,
    bodyType TEXT NOT NULL,
    fuelType TEXT NOT NULL,
    -- Derived from odometerHistory after each change to it. NULL means no reading.
    odometer REAL CHECK (odometer >= 0),
    odometerUnit TEXT NOT NULL CHECK (odometerUnit IN ('km', 'mi')),
    currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]'),
    createdAt TEXT NOT NULL,
    archivedAt TEXT,
    setupDismissedAt TEXT,
    importBatchId TEXT REFERENCES importBatches (id) ON DELETE SET NULL
  ) STRICT;
  -- The setup card is for new vehicles, so it counts as dismissed for the existing ones.
  INSERT INTO newVehicles
    SELECT id, nickname, vin, make, model, year, plate, color, 'sedan', fuelType, nullif(odometer, 0),
      odometerUnit, currency, createdAt, archivedAt, createdAt, NULL
    FROM vehicles ORDER BY rowid;
  DROP TABLE vehicles;
  ALTER TABLE newVehicles RENAME TO vehicles;

  CREATE TABLE vehicleFacts (
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    label TEXT NOT NULL CHECK (length(label) > 0),
    value TEXT NOT NULL CHECK (length(value) > 0),
    PRIMARY KEY (vehicleId, position)
  ) STRICT;

  CREATE TABLE newDashboardWidgets (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL UNIQUE,
    position INTEGER NOT NULL UNIQUE,
    isVisible INTEGER NOT NULL CHECK (isVisible IN (0, 1))
  ) STRICT;
  INSERT INTO newDashboardWidgets SELECT * FROM dashboardWidgets ORDER BY rowid;
  DROP TABLE dashboardWidgets;
  ALTER TABLE newDashboardWidgets RENAME TO dashboardWidgets;
`;
