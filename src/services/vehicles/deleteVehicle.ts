import { listDocuments } from '../../db/documents/documentRepository';
import { deleteVehicleRow } from '../../db/vehicles/vehicleRepository';
import { deletePhoto } from '../attachments/photoFiles';
import type { Services } from '../services';

/** Deletes the vehicle with its reminders, records, expenses, documents and their photos. */
export async function deleteVehicle(services: Services, vehicleId: string): Promise<void> {
  const deletedDocuments = await services.database.write(async (sql) => {
    const documents = await listDocuments(sql, vehicleId);
    await deleteVehicleRow(sql, vehicleId);
    return documents;
  });
  for (const { filePath } of deletedDocuments) await deletePhoto(services, filePath);
}
