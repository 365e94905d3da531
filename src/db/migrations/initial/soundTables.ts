export const SOUND_TABLES = `
  CREATE TABLE soundSettings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    source TEXT NOT NULL CHECK (source IN ('builtin', 'custom')),
    builtinId TEXT,
    filePath TEXT,
    volume REAL NOT NULL CHECK (volume BETWEEN 0 AND 1),
    isAutoPlayEnabled INTEGER NOT NULL CHECK (isAutoPlayEnabled IN (0, 1))
  ) STRICT;
`;
