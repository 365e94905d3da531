export const ODOMETER_TABLES = `
  CREATE TABLE odometerReadings (
    id TEXT PRIMARY KEY,
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    date TEXT NOT NULL CHECK (date IS date(date)),
    odometer REAL NOT NULL CHECK (odometer >= 0),
    isMissedFill INTEGER NOT NULL DEFAULT 0 CHECK (isMissedFill IN (0, 1))
  ) STRICT;
  CREATE INDEX odometerReadingsByVehicle ON odometerReadings (vehicleId, date, odometer);

  CREATE VIEW odometerHistory AS
    SELECT vehicleId, date, odometer FROM odometerReadings
    UNION ALL SELECT vehicleId, date, odometer FROM expenses WHERE odometer IS NOT NULL
    UNION ALL SELECT vehicleId, date, odometer FROM maintenanceRecords WHERE odometer IS NOT NULL;
`;
