export const VEHICLE_TABLES = `
  CREATE TABLE vehicles (
    id TEXT PRIMARY KEY,
    nickname TEXT NOT NULL CHECK (length(nickname) BETWEEN 1 AND 80),
    vin TEXT CHECK (length(vin) = 17),
    make TEXT,
    model TEXT,
    year INTEGER,
    plate TEXT,
    color TEXT NOT NULL CHECK (color IN ('amber', 'blue', 'red', 'green', 'silver', 'white', 'black')),
    fuelType TEXT NOT NULL CHECK (fuelType IN ('petrol', 'diesel', 'hybrid', 'electric', 'cng', 'other')),
    odometer REAL NOT NULL CHECK (odometer >= 0),
    odometerUnit TEXT NOT NULL CHECK (odometerUnit IN ('km', 'mi')),
    currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]'),
    createdAt TEXT NOT NULL,
    archivedAt TEXT
  ) STRICT;
`;
