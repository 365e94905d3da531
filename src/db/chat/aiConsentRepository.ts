import type { AiConsent } from '../../domain/chat/chat';
import type { SqlReader, SqlWriter } from '../database';
import { selectRow, upsertRow, type StoredRow } from '../rows';

const CONSENT_ROW_ID = 1;

export async function getAiConsent(sql: SqlReader): Promise<AiConsent> {
  const row = await selectRow<StoredRow<AiConsent>>(sql, 'SELECT * FROM aiConsent');
  return {
    isGranted: Boolean(row?.isGranted),
    sharesVehicleData: Boolean(row?.sharesVehicleData),
    grantedAt: row?.grantedAt ?? null,
    revokedAt: row?.revokedAt ?? null,
  };
}

export async function updateAiConsent(sql: SqlWriter, changes: Partial<AiConsent>): Promise<void> {
  await upsertRow(sql, 'aiConsent', { id: CONSENT_ROW_ID, ...(await getAiConsent(sql)), ...changes });
}
