import { useState } from 'react';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useRuntime';
import type { ImportAnswers } from '../../importer/importAnswers';
import { ImportError, type ImportErrorCode } from '../../importer/importError';
import type { ImportPreview } from '../../importer/importPreview';
import type { VehiclePlan } from '../../importer/plan/vehiclePlan';
import { importPlans, pickSourceFile, type PickedSourceFile } from '../../services/import/importService';
import { useUnitConfirmation } from './useUnitConfirmation';

export type ReadFailure = ImportErrorCode | 'unreadable';

export interface PreviewStep extends PickedSourceFile {
  status: 'previewing';
  answers: ImportAnswers;
  hasFailed: boolean;
}

type ImportStep =
  | { status: 'choosing' | 'reading'; failure?: ReadFailure }
  | PreviewStep
  | { status: 'importing'; fraction: number; cancelImport: () => void }
  | { status: 'done'; plans: VehiclePlan[] };

interface ImportFlow {
  step: ImportStep;
  chooseFile: () => Promise<void>;
  setAnswers: (answers: ImportAnswers) => void;
  startImport: (preview: ImportPreview) => Promise<void>;
}

export function useImportFlow(): ImportFlow {
  const services = useServices();
  const confirmUnits = useUnitConfirmation();
  const [step, setStep] = useState<ImportStep>({ status: 'choosing' });
  const { runExclusively } = useExclusiveAction();

  /** Ignores a double tap. `task` must not reject. */
  async function advanceStep(task: () => Promise<ImportStep>): Promise<void> {
    await runExclusively(async () => setStep(await task()));
  }

  async function readFile(): Promise<ImportStep> {
    setStep({ status: 'reading' });
    try {
      const pickedFile = await pickSourceFile(services);
      return pickedFile ? { ...pickedFile, status: 'previewing', answers: {}, hasFailed: false } : step;
    } catch (error) {
      if (error instanceof ImportError) return { status: 'choosing', failure: error.code };
      services.system.logError(error);
      return { status: 'choosing', failure: 'unreadable' };
    }
  }

  async function runImport({ plans, units }: ImportPreview, previewStep: PreviewStep): Promise<ImportStep> {
    if (!(await confirmUnits(units))) return previewStep;
    const controller = new AbortController();
    function showProgress(fraction: number): void {
      setStep({ status: 'importing', fraction, cancelImport: () => controller.abort() });
    }

    showProgress(0);
    try {
      await importPlans(services, plans, { signal: controller.signal, onProgress: showProgress });
    } catch (error) {
      if (!controller.signal.aborted) services.system.logError(error);
      return { ...previewStep, hasFailed: !controller.signal.aborted };
    }
    services.system.playSuccessHaptic();
    return { status: 'done', plans };
  }

  return {
    step,
    chooseFile: () => advanceStep(readFile),
    setAnswers: (answers) => {
      if (step.status === 'previewing') setStep({ ...step, answers });
    },
    startImport: async (preview) => {
      if (step.status === 'previewing') await advanceStep(() => runImport(preview, step));
    },
  };
}
