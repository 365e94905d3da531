export const SOUND_TABLES = `
  -- The table is empty until the first change. filePath is kept while a built-in sound is selected.
  CREATE TABLE soundSettings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    source TEXT NOT NULL CHECK (source IN ('builtin', 'custom')),
    builtinId TEXT,
    filePath TEXT,
    fileName TEXT,
    volume REAL NOT NULL CHECK (volume BETWEEN 0 AND 1),
    isAutoPlayEnabled INTEGER NOT NULL CHECK (isAutoPlayEnabled IN (0, 1))
  ) STRICT;

  CREATE TABLE audioDevices (
    name TEXT PRIMARY KEY,
    isSelected INTEGER NOT NULL CHECK (isSelected IN (0, 1))
  ) STRICT;
`;
