export const SETUP_STEPS = ['plan', 'insuranceCard', 'sound'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

/** The state of the setup card that a new vehicle's Dashboard shows. */
export interface SetupProgress {
  remainingSteps: SetupStep[];
  /** Includes the reminder of a document, which does not complete the `plan` step. */
  hasReminder: boolean;
  hasImportedHistory: boolean;
}

/** Adding the vehicle counts as the first step, so the result is never 0. */
export function getCompletedFraction({ remainingSteps }: SetupProgress): number {
  return 1 - remainingSteps.length / (SETUP_STEPS.length + 1);
}
