import { useEffect, useState } from 'react';
import type { ReportOptions } from '../../domain/report/serviceReport';
import { useServices } from '../../hooks/useRuntime';
import { createReportFile, type ReportFile } from '../../services/report/reportService';

export type ReportState =
  { status: 'running'; percent: number } | { status: 'failed' } | { status: 'ready'; file: ReportFile };

const INITIAL_STATE: ReportState = { status: 'running', percent: 0 };

/** Creates the report for each new `options` object. The previous run is cancelled, and its file is never returned. */
export function useReportFile(vehicleId: string, options: ReportOptions): ReportState {
  const services = useServices();
  const [result, setResult] = useState({ options, state: INITIAL_STATE });

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    let lastPercent = 0;

    function publishState(state: ReportState): void {
      if (!signal.aborted) setResult({ options, state });
    }

    function publishProgress(fraction: number): void {
      const percent = Math.floor(fraction * 100);
      if (percent !== lastPercent) publishState({ status: 'running', percent });
      lastPercent = percent;
    }

    createReportFile(services, vehicleId, options, { signal, onProgress: publishProgress })
      .then((file) => publishState({ status: 'ready', file }))
      .catch((error: unknown) => {
        if (!signal.aborted) services.system.logError(error);
        publishState({ status: 'failed' });
      });
    return () => abortController.abort();
  }, [options, services, vehicleId]);

  return result.options === options ? result.state : INITIAL_STATE;
}
