import type { TextRecognizer } from '../../src/platform/textRecognizer';
import type { FakeFileStore } from './FakeFileStore';

export const SAMPLE_LABELS = {
  clear: 'MFD. BY HONDA OF AMERICA MFG., INC. 10/02\nGVWR 4300LBS\nV.I.N.: 1HGCM82633A004352\nPASSENGER CAR',
  blurred: 'MFD. BY H0NDA OF AMERICA\nGVWR 43OOLBS\nVIN 1HGCM8 2633AO043S2\nPASSENGER CAR',
  withoutVin: 'TIRE AND LOADING INFORMATION\nFRONT P205/60R16 220 KPA, 32 PSI\nSEE OWNER’S MANUAL',
};

/** Returns a preset text for any image that exists. */
export class FakeTextRecognizer implements TextRecognizer {
  private text: string | null = SAMPLE_LABELS.clear;

  constructor(private readonly fileStore: FakeFileStore) {}

  /** Null makes recognition fail. */
  setText(text: string | null): void {
    this.text = text;
  }

  async recognizeText(imageUri: string): Promise<string> {
    await this.fileStore.readBytes(imageUri);
    if (this.text === null) throw new Error(`Text recognition failed for ${imageUri}`);
    return this.text;
  }
}
