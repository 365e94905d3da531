import { insertImportBatch } from '../../src/db/import/importBatchRepository';
import { addMonths, toLocalInstant } from '../../src/domain/common/calendarDate';
import { getToday, type Services } from '../../src/services/services';

/** Presents the vehicle's fills from over a year ago as a past import. It adds no entry, so no figure changes. */
export function addDemoImport(services: Services, vehicleId: string): Promise<void> {
  const importDate = addMonths(getToday(services), -12);
  const id = services.generateId();
  return services.database.write(async (sql) => {
    await insertImportBatch(sql, {
      id,
      fileName: 'Fuel log.xlsx',
      importedAt: toLocalInstant(importDate, 20).toISOString(),
    });
    await sql.runStatement(
      "UPDATE expenses SET importBatchId = ? WHERE vehicleId = ? AND category = 'fuel' AND date <= ?",
      [id, vehicleId, importDate],
    );
  });
}
