import type { VehicleProfile } from './addVehicleHistory';

const PETROL_PROFILE: VehicleProfile = {
  details: {
    nickname: 'Daily',
    vin: null,
    make: 'Honda',
    model: 'Civic',
    year: 2019,
    plate: 'DK-482-LM',
    color: 'blue',
    bodyType: 'sedan',
    fuelType: 'petrol',
    odometer: 44_600,
    odometerUnit: 'km',
    currency: 'EUR',
  },
  dailyDistance: 36,
  fills: { intervalDays: 14, quantityPer100: 6.9, unitPrice: 1.76 },
  expenses: [
    { category: 'parking', amount: 24, note: 'Airport parking', ageDays: 2, intervalDays: 131 },
    { category: 'parking', amount: 12, ageDays: 21, intervalDays: 23 },
    { category: 'toll', amount: 40, currency: 'CHF', note: 'Swiss vignette', ageDays: 12 },
    { category: 'toll', amount: 18.6, ageDays: 140, intervalDays: 170 },
    { category: 'insurance', amount: 210, ageDays: 52, intervalDays: 182 },
    { category: 'tax', amount: 124, note: 'Road tax', ageDays: 230, intervalDays: 365 },
    { category: 'wash', amount: 14.5, note: 'Car wash', ageDays: 33, intervalDays: 75 },
  ],
  records: [
    { title: 'Wiper blades', cost: 39, ageDays: 4 },
    { title: 'Inspection', workshop: 'Northside Garage', cost: 140, ageDays: 112, hasInvoice: true },
    { title: 'Fuel pump recall', workshop: 'City Honda', cost: 0, ageDays: 160 },
    { title: 'Tire rotation', workshop: 'Northside Garage', cost: 32, ageDays: 197, odometer: 37_500 },
    { title: 'Brake fluid', otherTitles: ['Brake check'], workshop: 'City Honda', cost: 68, ageDays: 213 },
    { title: 'Cabin air filter', cost: 32, ageDays: 243 },
    {
      title: 'Oil and filter',
      workshop: 'Northside Garage',
      cost: 118,
      ageDays: 265,
      odometer: 35_000,
      hasInvoice: true,
    },
    { title: 'Front brake pads', cost: 186, ageDays: 420 },
    {
      title: 'Oil and filter',
      otherTitles: ['Tire rotation'],
      workshop: 'Northside Garage',
      cost: 112,
      ageDays: 545,
    },
  ],
  reminders: [
    {
      title: 'Oil and filter',
      remainingDays: 100,
      remainingDistance: 400,
      notes: '0W-20, 3.5 L',
      repeatMonths: 12,
      repeatDistance: 10_000,
    },
    { title: 'Tire rotation', remainingDistance: 2900, repeatDistance: 10_000 },
    { title: 'Cabin air filter', remainingDays: 122, repeatMonths: 12 },
    { title: 'Brake fluid', remainingDays: 517, repeatMonths: 24 },
  ],
};

const ELECTRIC_PROFILE: VehicleProfile = {
  details: {
    ...PETROL_PROFILE.details,
    nickname: 'Family',
    make: 'Tesla',
    model: 'Model Y',
    year: 2023,
    plate: 'FM-207-RS',
    color: 'red',
    bodyType: 'suv',
    fuelType: 'electric',
    odometer: 28_240,
  },
  dailyDistance: 27,
  fills: { intervalDays: 10, quantityPer100: 15.4, unitPrice: 0.36 },
  expenses: [
    { category: 'insurance', amount: 640, ageDays: 150, intervalDays: 365 },
    { category: 'parking', amount: 8.5, ageDays: 9, intervalDays: 40 },
  ],
  records: [{ title: 'Winter tires', cost: 820, ageDays: 76 }],
  reminders: [
    {
      title: 'Insurance',
      expenseCategory: 'insurance',
      remainingDays: 215,
      repeatMonths: 12,
      repeatsFromDueDate: true,
    },
  ],
};

const MILES_PROFILE: VehicleProfile = {
  details: {
    ...PETROL_PROFILE.details,
    nickname: 'Weekend',
    vin: '1HGCM82633A004352',
    model: 'Accord',
    year: 2003,
    plate: null,
    color: 'amber',
    bodyType: 'hatchback',
    odometer: 131_905,
    odometerUnit: 'mi',
  },
  dailyDistance: 7,
  fills: { intervalDays: 41, quantityPer100: 16.2, unitPrice: 1.79 },
  expenses: [{ category: 'insurance', amount: 260, ageDays: 353, intervalDays: 365 }],
  records: [{ title: 'Timing belt', cost: 690, ageDays: 300 }],
  reminders: [
    { title: 'Tire rotation', remainingDistance: -220, repeatDistance: 6000 },
    {
      title: 'Insurance',
      expenseCategory: 'insurance',
      remainingDays: 12,
      repeatMonths: 12,
      repeatsFromDueDate: true,
    },
    { title: 'Coolant', remainingDays: 430, repeatMonths: 24 },
  ],
};

export const TYPICAL_PROFILES = [PETROL_PROFILE, ELECTRIC_PROFILE, MILES_PROFILE];
