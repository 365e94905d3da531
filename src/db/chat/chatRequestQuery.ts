import type { ChatRequestSources } from '../../domain/chat/buildChatRequest';
import type { ChatMessage } from '../../domain/chat/chat';
import { MAX_CONTEXT_MESSAGE_COUNT } from '../../domain/chat/chatApi';
import { findActiveVehicle } from '../../domain/vehicles/vehicle';
import type { SqlReader } from '../database';
import { getSettings } from '../settings/settingsRepository';
import { listVehicles } from '../vehicles/vehicleRepository';
import { getAiConsent } from './aiConsentRepository';
import { listChatMessages } from './chatMessageRepository';

/** Returns the VINs of all vehicles and of the recent decodes. */
export async function listStoredVins(sql: SqlReader): Promise<string[]> {
  const rows = await sql.selectRows<{ vin: string }>(
    'SELECT vin FROM vehicles WHERE vin IS NOT NULL UNION SELECT vin FROM vinDecodes',
  );
  return rows.map(({ vin }) => vin);
}

export async function loadChatRequestSources(
  sql: SqlReader,
  question: ChatMessage,
): Promise<ChatRequestSources> {
  const { activeVehicleId } = await getSettings(sql);
  return {
    consent: await getAiConsent(sql),
    history: await listChatMessages(sql, MAX_CONTEXT_MESSAGE_COUNT, question.position),
    activeVehicle: findActiveVehicle(await listVehicles(sql), activeVehicleId),
    storedVins: await listStoredVins(sql),
  };
}
