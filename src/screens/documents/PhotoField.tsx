import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FieldMessage } from '../../components/form/FieldFrame';
import { Icon, type IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Touchable } from '../../components/Touchable';
import type { ImageSource } from '../../platform/imagePicker';
import { SPACING } from '../../theme/metrics';
import { PHOTO_BACKDROP_COLOR } from '../../theme/palettes';
import { createStylesHook, usePalette } from '../../theme/theme';
import { useIsNarrowLayout } from '../../theme/useScaledWidth';
import { Photo, usePhotoSource } from '../attachments/Photo';
import { PhotoFailureBanner } from './PhotoFailureBanner';
import type { DocumentForm, PhotoPicker } from './useDocumentForm';

const SOURCE_BUTTONS: { source: ImageSource; label: string; icon: IconName }[] = [
  { source: 'camera', label: 'Take photo', icon: 'camera' },
  { source: 'library', label: 'Choose photo', icon: 'images' },
];

function PhotoPreview({ photoUri, isBusy }: PhotoPicker): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const source = usePhotoSource(photoUri);
  const height = useIsNarrowLayout() ? 132 : 220;

  if (isBusy) {
    return (
      <View style={[styles.placeholder, { minHeight: height }]}>
        <ActivityIndicator aria-hidden color={palette.accentText} />
        <AppText variant="caption">Preparing the photo…</AppText>
      </View>
    );
  }
  if (source) {
    return (
      <Photo
        source={source}
        accessible
        accessibilityLabel="Selected photo"
        contentFit="contain"
        style={[styles.photo, { height }]}
      />
    );
  }
  return (
    <View style={[styles.placeholder, { minHeight: height }]}>
      <IconBadge icon="file-image" color="accentText" size={height * 0.3} />
      <AppText variant="caption" style={styles.hint}>
        Lay the document flat in good light. The photo stays on this phone.
      </AppText>
    </View>
  );
}

export function PhotoField({ form, picker }: { form: DocumentForm; picker: PhotoPicker }): ReactNode {
  const styles = useStyles();
  const { fieldState } = useController({ control: form.control, name: 'photoUri' });

  return (
    <View style={styles.field}>
      <Card isPadded={false}>
        <PhotoPreview {...picker} />
        <View style={styles.buttonRow}>
          {SOURCE_BUTTONS.map(({ source, label, icon }) => (
            <Touchable
              key={source}
              accessibilityLabel={label}
              disabled={picker.isBusy}
              onPress={() => picker.pickPhoto(source)}
              style={styles.button}
            >
              <Icon name={icon} color="accentText" size={15} />
              <AppText variant="strong" color="accentText">
                {label}
              </AppText>
            </Touchable>
          ))}
        </View>
      </Card>
      <FieldMessage error={fieldState.error?.message} />
      {picker.failure && <PhotoFailureBanner failure={picker.failure} />}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  field: { gap: SPACING.small },
  photo: { backgroundColor: PHOTO_BACKDROP_COLOR },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.medium,
    padding: SPACING.large,
    backgroundColor: palette.surfaceRaised,
  },
  hint: { maxWidth: 232, textAlign: 'center' },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap' },
  button: {
    minHeight: 52,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    padding: SPACING.small,
  },
}));
