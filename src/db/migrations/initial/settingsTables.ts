export const SETTINGS_TABLES = `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    distanceUnit TEXT NOT NULL CHECK (distanceUnit IN ('km', 'mi')),
    volumeUnit TEXT NOT NULL CHECK (volumeUnit IN ('liter', 'usGallon', 'ukGallon')),
    economyUnit TEXT NOT NULL CHECK (economyUnit IN ('litersPer100Km', 'kmPerLiter', 'usMpg', 'ukMpg')),
    currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]'),
    theme TEXT NOT NULL CHECK (theme IN ('dark', 'light', 'system')),
    areNotificationsEnabled INTEGER NOT NULL CHECK (areNotificationsEnabled IN (0, 1)),
    hasCompletedOnboarding INTEGER NOT NULL CHECK (hasCompletedOnboarding IN (0, 1)),
    activeVehicleId TEXT REFERENCES vehicles (id) ON DELETE SET NULL,
    lastExportAt TEXT
  ) STRICT;

  CREATE TABLE dashboardWidgets (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL UNIQUE CHECK (type IN ('nextReminder', 'monthExpenses', 'odometer', 'drivingMode',
      'checklist', 'documents', 'expenseChart', 'fuelEconomy')),
    position INTEGER NOT NULL UNIQUE,
    isVisible INTEGER NOT NULL CHECK (isVisible IN (0, 1))
  ) STRICT;
`;
