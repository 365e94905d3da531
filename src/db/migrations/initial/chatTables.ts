export const CHAT_TABLES = `
  -- No row means that consent was never granted.
  CREATE TABLE aiConsent (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    isGranted INTEGER NOT NULL CHECK (isGranted IN (0, 1)),
    sharesVehicleData INTEGER NOT NULL CHECK (sharesVehicleData IN (0, 1)),
    grantedAt TEXT,
    revokedAt TEXT
  ) STRICT;

  CREATE TABLE chatMessages (
    id TEXT PRIMARY KEY,
    position INTEGER NOT NULL UNIQUE,
    role TEXT NOT NULL CHECK (role IN ('user', 'assistant')),
    text TEXT NOT NULL CHECK (length(text) > 0),
    status TEXT NOT NULL CHECK (status IN ('sent', 'pending', 'failed')),
    failureReason TEXT CHECK (
      failureReason IN ('offline', 'timeout', 'rateLimited', 'dailyLimitReached', 'refused', 'serverError')
    ),
    -- Set on every existing message when consent or vehicle sharing is withdrawn, and on a refused question.
    isExcludedFromContext INTEGER NOT NULL CHECK (isExcludedFromContext IN (0, 1)),
    createdAt TEXT NOT NULL
  ) STRICT;
`;
