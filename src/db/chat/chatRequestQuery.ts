import type { ChatRequestSources } from '../../domain/chat/buildChatRequest';
import type { ChatMessage } from '../../domain/chat/chat';
import { MAX_CONTEXT_MESSAGE_COUNT } from '../../domain/chat/chatApi';
import { findActiveVehicle } from '../../domain/vehicles/vehicle';
import type { SqlReader } from '../database';
import { getSettings } from '../settings/settingsRepository';
import { listVehicles } from '../vehicles/vehicleRepository';
import { getAiConsent } from './aiConsentRepository';
import { listChatMessages } from './chatMessageRepository';

export async function loadChatRequestSources(
  sql: SqlReader,
  question: ChatMessage,
): Promise<ChatRequestSources> {
  const { activeVehicleId } = await getSettings(sql);
  const vinRows = await sql.selectRows<{ vin: string }>(
    'SELECT vin FROM vehicles WHERE vin IS NOT NULL UNION SELECT vin FROM vinDecodes',
  );
  return {
    consent: await getAiConsent(sql),
    history: await listChatMessages(sql, MAX_CONTEXT_MESSAGE_COUNT, question.position),
    activeVehicle: findActiveVehicle(await listVehicles(sql), activeVehicleId),
    storedVins: vinRows.map(({ vin }) => vin),
  };
}
