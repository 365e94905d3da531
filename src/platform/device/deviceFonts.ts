import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { FontWeight } from '../../domain/report/printableText';

export function getFontAsset(weight: FontWeight): Asset {
  return Asset.fromModule(weight === 'bold' ? Barlow_700Bold : Barlow_500Medium);
}

export async function readDeviceFont(weight: FontWeight): Promise<Uint8Array> {
  // On Android, `downloadAsync` copies a bundled resource into the cache directory. It uses no network.
  const { localUri } = await getFontAsset(weight).downloadAsync();
  if (!localUri) throw new Error(`The asset of the ${weight} font has no localUri`);
  return new File(localUri).bytes();
}
