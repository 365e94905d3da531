const READINGS = `
  CREATE TABLE newOdometerReadings (
    id TEXT PRIMARY KEY,
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    date TEXT NOT NULL CHECK (date IS date(date)),
    odometer REAL NOT NULL CHECK (odometer >= 0),
    isOdometerConfirmed INTEGER NOT NULL DEFAULT 0 CHECK (isOdometerConfirmed IN (0, 1)),
    importBatchId TEXT REFERENCES importBatches (id) ON DELETE CASCADE,
    createdAt TEXT NOT NULL
  ) STRICT;
  -- Schema 1 has no createdAt for a manual reading. It counts as entered with the last expense of its day.
  INSERT INTO newOdometerReadings (id, vehicleId, date, odometer, createdAt)
    SELECT id, vehicleId, date, odometer, coalesce(
      (SELECT max(createdAt) FROM expenses WHERE vehicleId = reading.vehicleId AND date = reading.date),
      (SELECT createdAt FROM vehicles WHERE id = reading.vehicleId)
    )
    FROM odometerReadings AS reading WHERE NOT isMissedFill ORDER BY rowid;
  DROP TABLE odometerReadings;
  ALTER TABLE newOdometerReadings RENAME TO odometerReadings;
  CREATE INDEX odometerReadingsByVehicle ON odometerReadings (vehicleId, date, odometer);

  -- Derived from the readings after each change. entryId is the id of a manual reading, an expense or a service record.
  CREATE TABLE odometerMarks (
    entryId TEXT PRIMARY KEY,
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    mark TEXT NOT NULL CHECK (mark IN ('mistyped', 'restart'))
  ) STRICT;

  CREATE VIEW odometerHistory AS
    SELECT id, 'manual' AS source, vehicleId, date, odometer, isOdometerConfirmed, createdAt,
        (SELECT mark FROM odometerMarks WHERE entryId = id) AS mark
      FROM odometerReadings
    UNION ALL SELECT id, 'expense', vehicleId, date, odometer, isOdometerConfirmed, createdAt,
        (SELECT mark FROM odometerMarks WHERE entryId = id)
      FROM expenses WHERE odometer IS NOT NULL
    UNION ALL SELECT id, 'serviceRecord', vehicleId, date, odometer, isOdometerConfirmed, createdAt,
        (SELECT mark FROM odometerMarks WHERE entryId = id)
      FROM serviceRecords WHERE odometer IS NOT NULL;
`;

// In schema 1 a vehicle could keep its current reading after the entry with that reading was deleted.
const READINGS_WITHOUT_ENTRY = `
  INSERT INTO odometerReadings (id, vehicleId, date, odometer, createdAt)
    SELECT id, id, coalesce((SELECT max(date) FROM odometerHistory WHERE vehicleId = vehicles.id), date(createdAt)),
      odometer, createdAt
    FROM vehicles
    WHERE odometer IS NOT NULL
      AND NOT EXISTS (SELECT 1 FROM odometerHistory WHERE vehicleId = vehicles.id AND odometer = vehicles.odometer);
`;

// Release 1.0 asked before it accepted a decrease or a jump, but did not store the answer. A manual reading or a current
// reading therefore counts as confirmed when it is below, or over 2,000 km a day above, the reading before it.
const CONFIRMATIONS = `
  CREATE TEMP TABLE confirmedReadings AS
    SELECT reading.id
    FROM (
      SELECT *, lag(odometer) OVER byDate AS previousOdometer, lag(date) OVER byDate AS previousDate
      FROM (
        SELECT history.id, source, vehicleId, date, history.odometer, odometerUnit,
          history.odometer IS vehicles.odometer AS isCurrent
        FROM odometerHistory AS history JOIN vehicles ON vehicles.id = vehicleId
      )
      WINDOW byDate AS (PARTITION BY vehicleId ORDER BY date, isCurrent, odometer)
    ) AS reading
    WHERE (isCurrent OR source = 'manual') AND (odometer - previousOdometer) * iif(odometerUnit = 'mi', 1.609344, 1)
      NOT BETWEEN 0 AND 2000 * max(1, julianday(date) - julianday(previousDate));
  UPDATE odometerReadings SET isOdometerConfirmed = 1 WHERE id IN confirmedReadings;
  UPDATE expenses SET isOdometerConfirmed = 1 WHERE id IN confirmedReadings;
  UPDATE serviceRecords SET isOdometerConfirmed = 1 WHERE id IN confirmedReadings;
  DROP TABLE confirmedReadings;
`;

export const ODOMETER_CHANGES = READINGS + READINGS_WITHOUT_ENTRY + CONFIRMATIONS;
