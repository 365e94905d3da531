export const DRIVING_CHANGES = `
  ALTER TABLE audioDevices ADD COLUMN vehicleId TEXT REFERENCES vehicles (id) ON DELETE SET NULL;
`;
