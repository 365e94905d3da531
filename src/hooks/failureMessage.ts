import { isDamageError } from '../db/databaseDamage';

const DAMAGE_MESSAGE = 'Dashkeep’s database is damaged. To recover, see “Your data” in Settings.';
const FAILED_WRITE_MESSAGE = 'Nothing was changed. Check your phone’s free storage and try again.';

/** Returns the user's message for a failed read or write: `defaultMessage`, unless the database is damaged. */
export function getFailureMessage(error: unknown, defaultMessage = FAILED_WRITE_MESSAGE): string {
  return isDamageError(error) ? DAMAGE_MESSAGE : defaultMessage;
}
