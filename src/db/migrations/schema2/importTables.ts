export const IMPORT_CHANGES = `
  CREATE TABLE importBatches (
    id TEXT PRIMARY KEY,
    fileName TEXT NOT NULL,
    importedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX expensesByImport ON expenses (importBatchId, vehicleId) WHERE importBatchId IS NOT NULL;
`;
