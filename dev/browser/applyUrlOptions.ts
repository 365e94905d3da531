import { updateSettings } from '../../src/db/settings/settingsRepository';
import { listVehicles } from '../../src/db/vehicles/vehicleRepository';
import { THEME_PREFERENCES } from '../../src/domain/settings/settings';
import type { Adapters } from '../../src/platform/adapters';
import { loadDataset } from '../demo/loadDataset';
import type { FakeClock } from '../fakes/FakeClock';
import { runWithServices } from '../runWithServices';
import { emulateFontScale } from './emulateFontScale';

/** Applies `?now=2027-01-08T09:41`, `?fontScale=2`, `?theme=light`, and `?demo` or `?demo=extreme` while there is no vehicle. */
export async function applyUrlOptions(adapters: Adapters, clock: FakeClock): Promise<void> {
  const options = new URLSearchParams(window.location.search);
  if (options.size === 0) return;

  const now = options.get('now');
  if (now) clock.setNow(now);
  if (options.has('fontScale')) emulateFontScale(Number(options.get('fontScale')));

  await runWithServices(adapters, async (services) => {
    const { database } = services;
    const theme = THEME_PREFERENCES.find((preference) => preference === options.get('theme'));
    if (theme) await database.write((sql) => updateSettings(sql, { theme }));

    const isEmpty = (await database.read(listVehicles)).length === 0;
    if (options.has('demo') && isEmpty)
      await loadDataset(services, options.get('demo') === 'extreme' ? 'extreme' : 'typical');
  });
}
