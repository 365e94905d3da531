import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Overlay } from '../../components/overlay/Overlay';
import { MAX_FILE_SIZE } from '../../domain/backup/archiveLimits';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import type { PickFailure } from '../../services/attachments/draftAttachments';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook, usePalette } from '../../theme/theme';
import type { AttachmentPicker } from './useAttachmentPicker';

const FAILURE_TEXTS: Record<PickFailure, { title: string; message: string }> = {
  permissionDenied: {
    title: 'Camera access is off',
    message: 'Allow it in Settings, or choose a photo from your library.',
  },
  storageFull: { title: 'Storage is full', message: 'Free up some space on your phone and try again.' },
  pickerFailed: {
    title: 'Couldn’t get the photo or file',
    message: 'Your phone didn’t hand it over. Try again.',
  },
  unreadablePhoto: { title: 'Couldn’t read that photo', message: 'Take a new one, or choose another.' },
  oversizedPdf: {
    title: 'That PDF is too large',
    message: `The limit is ${MAX_FILE_SIZE / 1_000_000} MB. Save a smaller copy, or photograph the pages you need.`,
  },
  damagedPdf: {
    title: 'That PDF is damaged',
    message: 'Download it again, or photograph the pages you need.',
  },
  lockedPdf: {
    title: 'That PDF needs a password',
    message: 'Save a copy without the password, or add screenshots of its pages.',
  },
};

function FailureBanner({ failure }: { failure: PickFailure }): ReactNode {
  const { system } = useServices();
  const { runAction } = useFeedback();
  if (failure !== 'permissionDenied')
    return <Banner {...FAILURE_TEXTS[failure]} icon="exclamation-circle" color="danger" />;

  return (
    <Banner
      {...FAILURE_TEXTS[failure]}
      icon="camera"
      color="warning"
      action={{ label: 'Open Settings', onPress: () => runAction(system.openSettings) }}
    />
  );
}

interface PickerStatusProps {
  picker: AttachmentPicker;
  progressText?: string;
}

/** Shows the cause of a failed pick. During a pick it covers the form, which would otherwise be saved without the file. */
export function PickerStatus({ picker, progressText = 'Attaching…' }: PickerStatusProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  if (!picker.isBusy) return picker.failure && <FailureBanner failure={picker.failure} />;

  return (
    // Only the button cancels, so that a stray tap on the backdrop discards no photo.
    <Overlay accessibilityLabel={progressText} onClose={() => undefined}>
      <View style={styles.dialog}>
        <ActivityIndicator aria-hidden size="large" color={palette.accentText} />
        <AppText variant="strong" style={styles.text}>
          {progressText}
        </AppText>
        <Button label="Cancel" variant="plain" onPress={picker.cancelPick} />
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook((palette) => ({
  dialog: {
    minWidth: 220,
    maxWidth: '85%',
    alignSelf: 'center',
    padding: SPACING.extraLarge,
    paddingBottom: SPACING.small,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.surface,
  },
  text: { marginTop: SPACING.large, textAlign: 'center' },
}));
