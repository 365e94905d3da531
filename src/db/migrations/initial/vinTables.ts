export const VIN_TABLES = `
  CREATE TABLE vinDecodes (
    vin TEXT PRIMARY KEY CHECK (length(vin) = 17),
    decodedAt TEXT NOT NULL
  ) STRICT;
`;
