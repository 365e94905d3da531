import { SETUP_STEPS, type SetupProgress, type SetupStep } from '../../domain/dashboard/setup';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { SqlReader } from '../database';
import { selectRow } from '../rows';

type SetupFlags = Record<SetupStep | 'hasReminder' | 'hasImportedHistory', number>;

/** Returns null when the vehicle's setup card was dismissed. */
export async function findSetupProgress(
  sql: SqlReader,
  { id, setupDismissedAt }: Pick<Vehicle, 'id' | 'setupDismissedAt'>,
): Promise<SetupProgress | null> {
  if (setupDismissedAt !== null) return null;
  // The table soundSettings has no row until the owner changes a sound setting.
  // The unary plus makes the planner use the index of imported expenses.
  const flags = await selectRow<SetupFlags>(
    sql,
    `SELECT
       EXISTS (SELECT 1 FROM reminders WHERE vehicleId = ?1
         AND NOT EXISTS (SELECT 1 FROM documents WHERE reminderId = reminders.id)) AS "plan",
       EXISTS (SELECT 1 FROM documents WHERE (vehicleId = ?1 OR vehicleId IS NULL) AND type = 'insurance') AS insuranceCard,
       EXISTS (SELECT 1 FROM soundSettings) OR EXISTS (SELECT 1 FROM vehicleSounds WHERE vehicleId = ?1) AS sound,
       EXISTS (SELECT 1 FROM reminders WHERE vehicleId = ?1 OR vehicleId IS NULL) AS hasReminder,
       EXISTS (SELECT 1 FROM expenses WHERE +vehicleId = ?1 AND importBatchId IS NOT NULL) AS hasImportedHistory`,
    [id],
  );
  return (
    flags && {
      remainingSteps: SETUP_STEPS.filter((step) => !flags[step]),
      hasReminder: Boolean(flags.hasReminder),
      hasImportedHistory: Boolean(flags.hasImportedHistory),
    }
  );
}
