import { ImportScreen } from '../../screens/import/ImportScreen';
import type { ScreenDefinitions } from '../routes';

export type ImportParams = {
  Import: undefined;
};

export const IMPORT_SCREENS: ScreenDefinitions<keyof ImportParams> = {
  Import: { getComponent: () => ImportScreen },
};
