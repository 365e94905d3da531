import type { ImportAnswers } from '../../../importer/importAnswers';
import type { ImportPreview } from '../../../importer/importPreview';

/** The props of each part of the preview that the owner can correct. */
export interface CorrectionProps {
  preview: ImportPreview;
  /** `changes` are merged into `preview.answers`. */
  onChange: (changes: ImportAnswers) => void;
}
