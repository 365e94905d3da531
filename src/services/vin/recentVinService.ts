import { deleteRecentVins, upsertRecentVin } from '../../db/vin/vinRepository';
import type { Services } from '../services';

export function addRecentVin({ clock, database }: Services, vin: string): Promise<void> {
  const decodedAt = clock.getNow().toISOString();
  return database.write((sql) => upsertRecentVin(sql, { vin, decodedAt }));
}

export function clearRecentVins({ database }: Services): Promise<void> {
  return database.write(deleteRecentVins);
}
