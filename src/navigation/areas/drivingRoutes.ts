import { ChecklistEditorScreen } from '../../screens/checklist/ChecklistEditorScreen';
import { ChecklistItemFormScreen } from '../../screens/checklist/ChecklistItemFormScreen';
import { ChecklistScreen } from '../../screens/checklist/ChecklistScreen';
import { DrivingModeScreen } from '../../screens/driving/DrivingModeScreen';
import { ConnectionSoundScreen } from '../../screens/sound/ConnectionSoundScreen';
import type { ScreenDefinitions } from '../routes';

export type DrivingParams = {
  /** The vehicle defaults to the active one. */
  DrivingMode: { vehicleId: string | null } | undefined;
  ConnectionSound: undefined;
  Checklist: undefined;
  ChecklistEditor: undefined;
  ChecklistItemForm: { itemId: string } | undefined;
};

export const DRIVING_SCREENS: ScreenDefinitions<keyof DrivingParams> = {
  DrivingMode: { getComponent: () => DrivingModeScreen, isModal: true },
  ConnectionSound: { getComponent: () => ConnectionSoundScreen },
  Checklist: { getComponent: () => ChecklistScreen },
  ChecklistEditor: { getComponent: () => ChecklistEditorScreen },
  ChecklistItemForm: { getComponent: () => ChecklistItemFormScreen, isModal: true },
};
