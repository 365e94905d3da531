export const CHAT_CHANGES = `
  CREATE TABLE newChatMessages (
    id TEXT PRIMARY KEY,
    position INTEGER NOT NULL UNIQUE,
    role TEXT NOT NULL CHECK (role IN ('user', 'assistant')),
    text TEXT NOT NULL CHECK (length(text) > 0),
    status TEXT NOT NULL CHECK (status IN ('sent', 'pending', 'failed')),
    failureReason TEXT,
    -- Set on every existing message when consent or vehicle sharing is withdrawn.
    isExcludedFromContext INTEGER NOT NULL CHECK (isExcludedFromContext IN (0, 1)),
    createdAt TEXT NOT NULL,
    isReported INTEGER NOT NULL DEFAULT 0 CHECK (isReported IN (0, 1))
  ) STRICT;
  INSERT INTO newChatMessages SELECT *, 0 AS isReported FROM chatMessages ORDER BY rowid;
  DROP TABLE chatMessages;
  ALTER TABLE newChatMessages RENAME TO chatMessages;
`;
