import { findVinCandidates, type VinCandidate } from '../../domain/vin/findVinCandidates';
import type { ImageSource } from '../../platform/imagePicker';
import { runWithDraft, type FormDraft } from '../common/formDraft';
import type { Services } from '../services';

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
  draft?: FormDraft,
): Promise<VinScanResult> {
  const { clock, imagePicker, system } = services;
  try {
    const pickResult = draft
      ? await runWithDraft(services, draft, () => imagePicker.pickImage(source))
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
