import { updateAiConsent } from '../../db/chat/aiConsentRepository';
import { excludeMessagesFromContext, failPendingMessages } from '../../db/chat/chatMessageRepository';
import type { SqlWriter } from '../../db/database';
import type { Services } from '../services';

/** Cancels a request in flight and keeps the history out of later ones, since replies quote shared data. */
async function resetContext(sql: SqlWriter): Promise<void> {
  await failPendingMessages(sql);
  await excludeMessagesFromContext(sql);
}

export function grantConsent({ clock, database }: Services, sharesVehicleData: boolean): Promise<void> {
  const grantedAt = clock.getNow().toISOString();
  return database.write(async (sql) => {
    await updateAiConsent(sql, { isGranted: true, sharesVehicleData, grantedAt, revokedAt: null });
    await resetContext(sql);
  });
}

export function revokeConsent({ clock, database }: Services): Promise<void> {
  const revokedAt = clock.getNow().toISOString();
  return database.write(async (sql) => {
    await updateAiConsent(sql, { isGranted: false, sharesVehicleData: false, revokedAt });
    await resetContext(sql);
  });
}

export function setVehicleSharing({ database }: Services, sharesVehicleData: boolean): Promise<void> {
  return database.write(async (sql) => {
    await updateAiConsent(sql, { sharesVehicleData });
    if (!sharesVehicleData) await resetContext(sql);
  });
}
