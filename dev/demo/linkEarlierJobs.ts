import type { Services } from '../../src/services/services';

/** Lists the vehicle's jobs under the reminders of the same title. The profile's due points stay as they are. */
export function linkEarlierJobs({ database }: Services, vehicleId: string): Promise<void> {
  return database.write((sql) =>
    sql.runStatement(
      `UPDATE serviceJobs SET reminderId = reminders.id FROM reminders, serviceRecords AS record
       WHERE record.id = serviceRecordId AND record.vehicleId = ?1 AND reminders.vehicleId = ?1
         AND reminders.title = serviceJobs.title`,
      [vehicleId],
    ),
  );
}
