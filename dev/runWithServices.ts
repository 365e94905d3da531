import type { Adapters } from '../src/platform/adapters';
import type { Services } from '../src/services/services';
import { startServices } from '../src/services/startServices';

/** Opens the database outside the app for the duration of `task`. The app sees the changes after a restart. */
export async function runWithServices<Result>(
  adapters: Adapters,
  task: (services: Services) => Promise<Result>,
): Promise<Result> {
  const services = await startServices(adapters);
  try {
    return await task(services);
  } finally {
    await services.database.close();
  }
}
