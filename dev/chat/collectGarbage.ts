import { Session } from 'node:inspector/promises';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

const COLLECTION_COUNT = 3;
const FINALIZATION_DELAY_MS = 50;

/** Collects several times, because the finalization callbacks that follow one collection release more objects. */
export async function collectGarbage(): Promise<void> {
  const session = new Session();
  session.connect();
  for (let index = 0; index < COLLECTION_COUNT; index += 1) {
    await session.post('HeapProfiler.collectGarbage');
    await waitForTimeout(FINALIZATION_DELAY_MS);
  }
  session.disconnect();
}
