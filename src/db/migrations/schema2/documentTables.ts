export const DOCUMENT_CHANGES = `
  CREATE TABLE newDocuments (
    id TEXT PRIMARY KEY,
    -- NULL for a document that belongs to all vehicles.
    vehicleId TEXT REFERENCES vehicles (id) ON DELETE CASCADE,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
    type TEXT NOT NULL,
    expiryDate TEXT CHECK (expiryDate IS date(expiryDate)),
    reminderId TEXT UNIQUE REFERENCES reminders (id) ON DELETE SET NULL,
    createdAt TEXT NOT NULL
  ) STRICT;
  INSERT INTO newDocuments
    SELECT id, vehicleId, title, type, expiryDate, reminderId, createdAt FROM documents ORDER BY rowid;

  -- Exactly one of the four references names the attachment's owner.
  CREATE TABLE attachments (
    id TEXT PRIMARY KEY,
    documentId TEXT REFERENCES documents (id) ON DELETE CASCADE,
    serviceRecordId TEXT REFERENCES serviceRecords (id) ON DELETE CASCADE,
    expenseId TEXT REFERENCES expenses (id) ON DELETE CASCADE,
    vehicleId TEXT REFERENCES vehicles (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    filePath TEXT NOT NULL UNIQUE,
    mediaType TEXT NOT NULL,
    pageCount INTEGER NOT NULL CHECK (pageCount > 0),
    createdAt TEXT NOT NULL,
    CHECK (
      (documentId IS NOT NULL) + (serviceRecordId IS NOT NULL) + (expenseId IS NOT NULL) + (vehicleId IS NOT NULL) = 1
    )
  ) STRICT;
  INSERT INTO attachments (id, documentId, position, filePath, mediaType, pageCount, createdAt)
    SELECT id, id, 0, filePath, 'photo', 1, createdAt FROM documents ORDER BY rowid;
  CREATE INDEX attachmentsByDocument ON attachments (documentId);
  CREATE INDEX attachmentsByServiceRecord ON attachments (serviceRecordId);
  CREATE INDEX attachmentsByExpense ON attachments (expenseId);
  CREATE INDEX attachmentsByVehicle ON attachments (vehicleId);

  DROP TABLE documents;
  ALTER TABLE newDocuments RENAME TO documents;
  CREATE INDEX documentsByVehicle ON documents (vehicleId, createdAt);
`;
