import { loadImportScreen } from '../../screens/import/loadImportScreen';
import type { ScreenDefinitions } from '../routes';

export type ImportParams = {
  Import: undefined;
};

export const IMPORT_SCREENS: ScreenDefinitions<keyof ImportParams> = {
  Import: { getComponent: loadImportScreen },
};
