export const DOCUMENT_TABLES = `
  CREATE TABLE documents (
    id TEXT PRIMARY KEY,
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
    type TEXT NOT NULL CHECK (type IN ('registration', 'insurance', 'license', 'inspection', 'other')),
    filePath TEXT NOT NULL UNIQUE,
    expiryDate TEXT CHECK (expiryDate IS date(expiryDate)),
    reminderId TEXT UNIQUE REFERENCES reminders (id) ON DELETE SET NULL,
    createdAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX documentsByVehicle ON documents (vehicleId, createdAt);
`;
