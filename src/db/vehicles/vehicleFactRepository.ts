import type { VehicleFact } from '../../domain/vehicles/vehicleFacts';
import type { SqlReader, SqlWriter } from '../database';
import { insertRows } from '../rows';

export function listVehicleFacts(sql: SqlReader, vehicleId: string): Promise<VehicleFact[]> {
  return sql.selectRows('SELECT label, value FROM vehicleFacts WHERE vehicleId = ? ORDER BY position', [
    vehicleId,
  ]);
}

export async function replaceVehicleFacts(
  sql: SqlWriter,
  vehicleId: string,
  facts: VehicleFact[],
): Promise<void> {
  await sql.runStatement('DELETE FROM vehicleFacts WHERE vehicleId = ?', [vehicleId]);
  await insertRows(
    sql,
    'vehicleFacts',
    facts.map(({ label, value }, position) => ({ vehicleId, position, label, value })),
  );
}
