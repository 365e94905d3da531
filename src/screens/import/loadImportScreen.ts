import type * as ImportScreenModule from './ImportScreen';

/** Defers the evaluation of the importer and papaparse until the screen is opened. */
export function loadImportScreen(): typeof ImportScreenModule.ImportScreen {
  return (require('./ImportScreen') as typeof ImportScreenModule).ImportScreen;
}
