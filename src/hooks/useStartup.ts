import { useEffect, useState } from 'react';
import type { Adapters } from '../platform/adapters';
import { startRuntime, type Runtime } from '../store/runtime';

type StartupState =
  { status: 'starting' } | { status: 'running'; runtime: Runtime } | { status: 'failed'; error: unknown };

/** Starts the runtime on mount and stops it on unmount. */
export function useStartup(adapters: Adapters): StartupState {
  const [state, setState] = useState<StartupState>({ status: 'starting' });

  useEffect(() => {
    async function startApp(): Promise<Runtime | null> {
      try {
        const runtime = await startRuntime(adapters);
        setState({ status: 'running', runtime });
        return runtime;
      } catch (error) {
        adapters.system.logError(error);
        setState({ status: 'failed', error });
        return null;
      }
    }

    const pendingRuntime = startApp();
    return () => {
      pendingRuntime.then((runtime) => runtime?.stopRuntime()).catch(adapters.system.logError);
    };
  }, [adapters]);

  return state;
}
