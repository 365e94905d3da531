import type { RecognizedLine } from '../../src/domain/common/recognizedText';
import type { TextRecognizer } from '../../src/platform/textRecognizer';
import type { FakeFileStore } from './FakeFileStore';

export const SAMPLE_LABELS = {
  clear: 'MFD. BY HONDA OF AMERICA MFG., INC. 10/02\nGVWR 4300LBS\nV.I.N.: 1HGCM82633A004352\nPASSENGER CAR',
  blurred: 'MFD. BY H0NDA OF AMERICA\nGVWR 43OOLBS\nVIN 1HGCM8 2633AO043S2\nPASSENGER CAR',
  withoutVin: 'TIRE AND LOADING INFORMATION\nFRONT P205/60R16 220 KPA, 32 PSI\nSEE OWNER’S MANUAL',
};

const CHARACTER_SIZE = { width: 12, height: 20 };
const LINE_PITCH = 30;

/** Lays out `text` as left-aligned lines in a monospace font. */
function layOutText(text: string): RecognizedLine[] {
  const { width, height } = CHARACTER_SIZE;
  return text.split('\n').map((lineText, index) => ({
    text: lineText,
    frame: { left: 0, top: index * LINE_PITCH, width: lineText.length * width, height },
  }));
}

/** Returns preset lines for any image that exists. */
export class FakeTextRecognizer implements TextRecognizer {
  private lines: RecognizedLine[] | null = layOutText(SAMPLE_LABELS.clear);

  constructor(private readonly fileStore: FakeFileStore) {}

  /** Null makes recognition fail. */
  setText(text: string | null): void {
    this.lines = text === null ? null : layOutText(text);
  }

  setLines(lines: RecognizedLine[]): void {
    this.lines = lines;
  }

  async recognizeLines(imageUri: string): Promise<RecognizedLine[]> {
    await this.fileStore.readBytes(imageUri);
    if (this.lines === null) throw new Error(`Text recognition failed for ${imageUri}`);
    return this.lines;
  }
}
