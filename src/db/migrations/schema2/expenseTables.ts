const RECURRING_EXPENSES = `
  CREATE TABLE recurringExpenses (
    id TEXT PRIMARY KEY,
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    category TEXT NOT NULL,
    amountHundredths INTEGER NOT NULL CHECK (amountHundredths > 0),
    currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]'),
    note TEXT,
    intervalMonths INTEGER NOT NULL CHECK (intervalMonths > 0),
    startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
    endDate TEXT CHECK (endDate IS date(endDate)),
    -- Occurrences up to this date have been added, so one that the owner deleted is not added again.
    lastOccurrenceDate TEXT NOT NULL CHECK (lastOccurrenceDate IS date(lastOccurrenceDate))
  ) STRICT;
`;

// Schema 1 did not name a secondary fuel. On a diesel, or with that note, it is AdBlue.
const ENERGY_TYPE = `
  CASE
    WHEN kilowattHours IS NOT NULL THEN 'electricity'
    WHEN kilograms IS NOT NULL THEN 'cng'
    WHEN isSecondaryFuel THEN iif(fuelType = 'diesel' OR note LIKE '%adblue%', 'adblue', 'secondFuel')
    WHEN liters IS NOT NULL AND fuelType IN ('electric', 'cng') THEN 'secondFuel'
    WHEN fuelType = 'electric' THEN 'electricity'
    WHEN fuelType = 'hybrid' THEN 'petrol'
    ELSE fuelType
  END`;

const EXPENSES = `
  CREATE TABLE newExpenses (
    id TEXT PRIMARY KEY,
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    date TEXT NOT NULL CHECK (date IS date(date)),
    category TEXT NOT NULL,
    -- A fill can also be free (0) or unpriced (NULL).
    amountHundredths INTEGER CHECK (coalesce(amountHundredths, 0) >= iif(category = 'fuel', 0, 1)),
    currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]'),
    odometer REAL CHECK (odometer >= 0),
    isOdometerConfirmed INTEGER NOT NULL DEFAULT 0 CHECK (isOdometerConfirmed IN (0, 1)),
    energyType TEXT CHECK ((energyType IS NOT NULL) = (category = 'fuel')),
    quantity REAL CHECK (quantity IS NULL OR (quantity > 0 AND category = 'fuel')),
    tripDistance REAL CHECK (tripDistance > 0),
    isFullTank INTEGER NOT NULL CHECK (isFullTank IN (0, 1)),
    hasMissedFill INTEGER NOT NULL CHECK (hasMissedFill IN (0, 1)),
    note TEXT,
    serviceRecordId TEXT UNIQUE REFERENCES serviceRecords (id) ON DELETE CASCADE,
    recurringExpenseId TEXT REFERENCES recurringExpenses (id) ON DELETE SET NULL,
    importBatchId TEXT REFERENCES importBatches (id) ON DELETE CASCADE,
    createdAt TEXT NOT NULL
  ) STRICT;

  -- The reading and the text of a service record are stored in the record alone, not in its expense.
  INSERT INTO newExpenses (id, vehicleId, date, category, amountHundredths, currency, odometer, energyType,
      quantity, isFullTank, hasMissedFill, note, serviceRecordId, createdAt)
    SELECT expense.id, expense.vehicleId, expense.date, coalesce(record.category, expense.category),
      amountHundredths, expense.currency, iif(record.id IS NULL, expense.odometer, NULL),
      iif(record.id IS NULL AND expense.category = 'fuel', ${ENERGY_TYPE}, NULL),
      coalesce(liters, kilowattHours, kilograms), isFullTank, hasMissedFill, iif(record.id IS NULL, note, NULL),
      record.id, expense.createdAt
    FROM expenses AS expense
      LEFT JOIN vehicles ON vehicles.id = expense.vehicleId
      LEFT JOIN serviceRecords AS record ON record.id = coalesce(maintenanceRecordId, expense.id)
    ORDER BY expense.rowid;

  -- Schema 1 stored an imported fill without a price as an odometer reading.
  INSERT INTO newExpenses (id, vehicleId, date, category, currency, odometer, energyType, isFullTank,
      hasMissedFill, createdAt)
    SELECT reading.id, vehicleId, date, 'fuel', currency, reading.odometer,
      CASE fuelType WHEN 'electric' THEN 'electricity' WHEN 'hybrid' THEN 'petrol' ELSE fuelType END, 0, 0, createdAt
    FROM odometerReadings AS reading LEFT JOIN vehicles ON vehicles.id = vehicleId
    WHERE isMissedFill ORDER BY reading.rowid;

  DROP TABLE expenses;
  ALTER TABLE newExpenses RENAME TO expenses;
  CREATE INDEX expensesByVehicle ON expenses (vehicleId, date, odometer);
  CREATE INDEX expensesByCategory ON expenses (vehicleId, category, date);
  CREATE INDEX expensesByDate ON expenses (date);
  CREATE INDEX expensesByRecurringExpense ON expenses (recurringExpenseId) WHERE recurringExpenseId IS NOT NULL;

  -- These two cover the month totals, for one vehicle and for all, and are in their GROUP BY order.
  CREATE INDEX expenseTotalsByVehicle
    ON expenses (vehicleId, substr(date, 1, 7), category, currency, amountHundredths, date);
  CREATE INDEX expenseTotals ON expenses (substr(date, 1, 7), category, currency, amountHundredths, date);
`;

export const EXPENSE_CHANGES = RECURRING_EXPENSES + EXPENSES;
