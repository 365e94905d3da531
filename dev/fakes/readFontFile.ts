import { readFileSync } from 'node:fs';
import type { FontWeight } from '../../src/domain/report/printableText';

const FONT_MODULES: Record<FontWeight, string> = {
  medium: '@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf',
  bold: '@expo-google-fonts/barlow/700Bold/Barlow_700Bold.ttf',
};

/** Reads the TrueType file that the app bundles. For Node only. */
export function readFontFile(weight: FontWeight): Uint8Array {
  return new Uint8Array(readFileSync(require.resolve(FONT_MODULES[weight])));
}
