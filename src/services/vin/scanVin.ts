import { vehicleDraftSchema, type VehicleDraft, type VehicleFields } from '../../domain/vehicles/vehicleForm';
import { findVinCandidates, type VinCandidate } from '../../domain/vin/findVinCandidates';
import type { ImageSource } from '../../platform/imagePicker';
import { runWithDraft, takeDraft } from '../common/formDraft';
import type { Services } from '../services';

const DRAFT_FILE_PATH = 'vehicleDraft.json';

export type VinScanFailure = 'noCandidate' | 'failed' | 'permissionDenied';

export type VinScanResult =
  { status: 'found'; candidates: VinCandidate[] } | { status: 'cancelled' } | { status: VinScanFailure };

async function recognizeAndDeleteImage(
  { fileStore, system, textRecognizer }: Services,
  uri: string,
): Promise<string> {
  try {
    const lines = await textRecognizer.recognizeLines(uri);
    return lines.map(({ text }) => text).join('\n');
  } finally {
    await fileStore.deleteFile(uri).catch(system.logError);
  }
}

/** Picks an image and finds the VINs in it. The app's copy of the image is deleted whatever the outcome. */
export async function scanVin(
  services: Services,
  source: ImageSource,
  draft?: VehicleDraft,
): Promise<VinScanResult> {
  const { clock, imagePicker, system } = services;
  try {
    const pickResult = draft
      ? await runWithDraft(services, DRAFT_FILE_PATH, draft, () => imagePicker.pickImage(source))
      : await imagePicker.pickImage(source);
    if (pickResult.status !== 'picked') return pickResult;
    const text = await recognizeAndDeleteImage(services, pickResult.uri);
    const candidates = findVinCandidates(text, clock.getNow().getFullYear());
    return candidates.length > 0 ? { status: 'found', candidates } : { status: 'noCandidate' };
  } catch (error) {
    system.logError(error);
    return { status: 'failed' };
  }
}

/** Returns the vehicle form whose scan was waiting for the picker when the app ended. */
export async function recoverVehicleForm(
  services: Services,
): Promise<{ vehicleId?: string; recoveredFields: VehicleFields } | null> {
  const draft = await takeDraft(services, DRAFT_FILE_PATH, vehicleDraftSchema);
  return draft && { vehicleId: draft.vehicleId ?? undefined, recoveredFields: draft.fields };
}
