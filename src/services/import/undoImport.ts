import { changeVehicleHistory } from '../../db/history/changeVehicleHistory';
import {
  deleteBatchEntries,
  deleteImportBatch,
  isVehicleReferenced,
  listBatchVehicles,
} from '../../db/import/importBatchRepository';
import { deleteVehicleRow } from '../../db/vehicles/vehicleRepository';
import { MIN_DATE } from '../../domain/common/calendarDate';
import { deleteWithAttachments } from '../attachments/attachmentService';
import { getToday, type Services } from '../services';

/** Deletes the import's entries with their attachments, and each vehicle it created to which the owner added nothing. */
export function undoImport(services: Services, batchId: string): Promise<void> {
  return deleteWithAttachments(services, async (sql) => {
    for (const { id: vehicleId, importBatchId } of await listBatchVehicles(sql, batchId)) {
      const change = { vehicleId, changeDate: MIN_DATE, today: getToday(services) };
      await changeVehicleHistory(sql, change, () => deleteBatchEntries(sql, batchId, vehicleId));
      if (importBatchId === batchId && !(await isVehicleReferenced(sql, vehicleId)))
        await deleteVehicleRow(sql, vehicleId);
    }
    await deleteImportBatch(sql, batchId);
  });
}
