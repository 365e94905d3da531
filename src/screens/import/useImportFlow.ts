import { useState } from 'react';
import { getFailureMessage } from '../../hooks/failureMessage';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useRuntime';
import type { ImportAnswers } from '../../importer/importAnswers';
import { ImportError } from '../../importer/importError';
import type { ImportPreview, Previewer } from '../../importer/importPreview';
import type { VehiclePlan } from '../../importer/plan/vehiclePlan';
import { createSilentMonitor, type TaskMonitor } from '../../lib/taskMonitor';
import { importPlans } from '../../services/import/importService';
import { openImportFile, pickImportFile } from '../../services/import/openImportFile';
import { useUnitConfirmation } from './useUnitConfirmation';

export type ReadFailure = ImportError | 'unreadable';

export interface PreviewStep {
  status: 'previewing';
  fileName: string;
  createPreview: Previewer;
  preview: ImportPreview;
  failureMessage: string | null;
}

export interface ProgressStep {
  status: 'working';
  title: string;
  fraction: number;
  controller: AbortController;
}

type ImportStep =
  | { status: 'choosing'; failure?: ReadFailure }
  | ProgressStep
  | PreviewStep
  | { status: 'done'; batchId: string; plans: VehiclePlan[] };

interface ImportFlow {
  step: ImportStep;
  isBusy: boolean;
  chooseFile: () => Promise<void>;
  setAnswers: (answers: ImportAnswers) => Promise<void>;
  startImport: () => Promise<void>;
  restartFlow: () => void;
}

export function useImportFlow(): ImportFlow {
  const services = useServices();
  const confirmUnits = useUnitConfirmation();
  const [step, setStep] = useState<ImportStep>({ status: 'choosing' });
  const { isRunning, runExclusively } = useExclusiveAction();

  /** Shows the step that `task` resolves to, and ignores a double tap. `task` must not reject. */
  async function advanceStep(task: () => Promise<ImportStep>): Promise<void> {
    await runExclusively(async () => setStep(await task()));
  }

  /** Returns a monitor that shows the progress screen once its task reports progress, which a short task never does. */
  function createMonitor(title: string, controller: AbortController): TaskMonitor {
    return {
      signal: controller.signal,
      onProgress: (fraction) => setStep({ status: 'working', title, fraction, controller }),
    };
  }

  async function readFile(): Promise<ImportStep> {
    const controller = new AbortController();
    try {
      const pickedFile = await pickImportFile(services);
      if (!pickedFile) return step;
      const createPreview = await openImportFile(
        services,
        pickedFile.bytes,
        createMonitor('Reading the file', controller),
      );
      const preview = await createPreview({}, createMonitor('Checking the rows', controller));
      return {
        status: 'previewing',
        fileName: pickedFile.fileName,
        createPreview,
        preview,
        failureMessage: null,
      };
    } catch (error) {
      if (controller.signal.aborted) return step;
      if (error instanceof ImportError) return { status: 'choosing', failure: error };
      services.system.logError(error);
      return { status: 'choosing', failure: 'unreadable' };
    }
  }

  async function updatePreview(previewStep: PreviewStep, answers: ImportAnswers): Promise<ImportStep> {
    try {
      return { ...previewStep, preview: await previewStep.createPreview(answers, createSilentMonitor()) };
    } catch (error) {
      services.system.logError(error);
      return { status: 'choosing', failure: 'unreadable' };
    }
  }

  async function runImport(previewStep: PreviewStep): Promise<ImportStep> {
    const { plans, units } = previewStep.preview;
    if (!(await confirmUnits(units))) return previewStep;
    const monitor = createMonitor('Importing your history', new AbortController());
    monitor.onProgress(0);
    try {
      const batchId = await importPlans(services, previewStep.fileName, plans, monitor);
      services.system.playSuccessHaptic();
      return { status: 'done', batchId, plans };
    } catch (error) {
      if (!monitor.signal.aborted) services.system.logError(error);
      return { ...previewStep, failureMessage: monitor.signal.aborted ? null : getFailureMessage(error) };
    }
  }

  return {
    step,
    isBusy: isRunning,
    chooseFile: () => advanceStep(readFile),
    setAnswers: async (answers) => {
      if (step.status === 'previewing') await advanceStep(() => updatePreview(step, answers));
    },
    startImport: async () => {
      if (step.status === 'previewing') await advanceStep(() => runImport(step));
    },
    restartFlow: () => setStep({ status: 'choosing' }),
  };
}
