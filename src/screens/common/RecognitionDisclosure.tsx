import type { ReactNode } from 'react';
import { Footnote } from '../../components/Footnote';

/** Must be visible before each use of `TextRecognizer`. */
export function RecognitionDisclosure(): ReactNode {
  return (
    <Footnote
      icon="lock"
      text="The photo stays on this phone; Google’s text recognition library reports usage statistics."
    />
  );
}
