export const EXPENSE_TABLES = `
  CREATE TABLE expenses (
    id TEXT PRIMARY KEY,
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    date TEXT NOT NULL CHECK (date IS date(date)),
    category TEXT NOT NULL
      CHECK (category IN ('fuel', 'service', 'insurance', 'parking', 'toll', 'tax', 'other')),
    amountHundredths INTEGER NOT NULL CHECK (amountHundredths BETWEEN 1 AND 100000000),
    currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]'),
    odometer REAL CHECK (odometer >= 0),
    liters REAL CHECK (liters > 0 AND liters <= 500),
    kilowattHours REAL CHECK (kilowattHours > 0 AND kilowattHours <= 500),
    kilograms REAL CHECK (kilograms > 0 AND kilograms <= 500),
    isFullTank INTEGER NOT NULL CHECK (isFullTank IN (0, 1)),
    hasMissedFill INTEGER NOT NULL CHECK (hasMissedFill IN (0, 1)),
    isSecondaryFuel INTEGER NOT NULL CHECK (isSecondaryFuel IN (0, 1)),
    note TEXT,
    maintenanceRecordId TEXT UNIQUE REFERENCES maintenanceRecords (id) ON DELETE CASCADE,
    createdAt TEXT NOT NULL,
    CHECK ((liters IS NOT NULL) + (kilowattHours IS NOT NULL) + (kilograms IS NOT NULL) <= 1),
    CHECK (category = 'fuel' OR coalesce(liters, kilowattHours, kilograms) IS NULL)
  ) STRICT;
  CREATE INDEX expensesByVehicle ON expenses (vehicleId, date, odometer);
  CREATE INDEX expensesByCategory ON expenses (vehicleId, category, date);
  CREATE INDEX expensesByDate ON expenses (date);

  -- These two cover the month totals, for one vehicle and for all, and are in their GROUP BY order.
  CREATE INDEX expenseTotalsByVehicle
    ON expenses (vehicleId, substr(date, 1, 7), category, currency, amountHundredths, date);
  CREATE INDEX expenseTotals ON expenses (substr(date, 1, 7), category, currency, amountHundredths, date);
`;
