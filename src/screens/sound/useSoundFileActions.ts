import { useDialogs } from '../../components/overlay/DialogProvider';
import type { Formatter } from '../../domain/common/formatter';
import { MAX_SOUND_MEGABYTES, MAX_SOUND_SECONDS, type SoundRejection } from '../../domain/sound/soundImport';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';
import { deleteCustomSound, importCustomSound, SOUND_MIME_TYPE } from '../../services/sound/soundFileService';

interface SoundFileActions {
  isImporting: boolean;
  importSound: () => Promise<void>;
  removeSound: (title: string) => Promise<void>;
}

function describeRejection(
  rejection: SoundRejection,
  { formatNumberInput }: Formatter,
): { title: string; reason: string } {
  switch (rejection.cause) {
    case 'tooLarge':
      return {
        title: 'That file is too large',
        reason: `is ${formatNumberInput(rejection.megabytes)} MB, and the limit is ${MAX_SOUND_MEGABYTES} MB`,
      };
    case 'tooLong':
      return {
        title: 'That sound is too long',
        reason: `lasts ${formatNumberInput(rejection.seconds)} seconds, and the limit is ${MAX_SOUND_SECONDS}`,
      };
    case 'unplayable':
      return {
        title: 'That file can’t be played',
        reason: 'is damaged, or isn’t a kind of audio that this phone plays. MP3, M4A and WAV work',
      };
  }
}

export function useSoundFileActions(): SoundFileActions {
  const services = useServices();
  const formatter = useFormatter();
  const { requestConfirmation } = useDialogs();
  const { runAction, showSuccess } = useFeedback();
  const { isRunning: isImporting, runExclusively } = useExclusiveAction();

  async function importPickedFile(): Promise<void> {
    const file = await services.documentPicker.pickFile(SOUND_MIME_TYPE);
    if (!file) return;
    const rejection = await importCustomSound(services, file);
    if (!rejection) return showSuccess('Sound imported');

    const { title, reason } = describeRejection(rejection, formatter);
    const shouldRetry = await requestConfirmation({
      title,
      message: `“${file.name}” ${reason}. Your sound hasn’t changed.`,
      confirmLabel: 'Choose another file',
    });
    if (shouldRetry) await importPickedFile();
  }

  async function importSound(): Promise<void> {
    await runExclusively(() =>
      runAction(importPickedFile, 'That file couldn’t be imported. Your sound hasn’t changed.'),
    );
  }

  async function removeSound(title: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove your sound?',
      message: `Dashkeep’s copy of “${title}” will be deleted. The original file stays where it is.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await runAction(() => deleteCustomSound(services));
  }

  return { isImporting, importSound, removeSound };
}
