import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { IconBadge, type IconAppearance } from '../../components/IconBadge';
import { useAnnouncement } from '../../components/useAnnouncement';
import { joinLabels } from '../../domain/common/text';
import { SPACING } from '../../theme/metrics';
import { ActionRow, type ActionRowProps } from './DrivingButton';
import { DrivingLayoutContext } from './drivingLayout';
import { DrivingText } from './DrivingText';

interface DrivingMessageProps extends IconAppearance, ActionRowProps {
  title: string;
  message: string;
}

/** A full-screen confirmation or notice, in place of a toast or a dialog. */
export function DrivingMessage({ icon, color, title, message, ...actions }: DrivingMessageProps): ReactNode {
  const { isCompact, isLandscape } = use(DrivingLayoutContext);
  const textStyle = !isLandscape && styles.centeredText;

  useAnnouncement(joinLabels([title, message]));

  return (
    <>
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <IconBadge icon={icon} color={color} size={isCompact ? 120 : 152} />
        <View style={styles.text}>
          <DrivingText role="heading" size="headline" style={textStyle}>
            {title}
          </DrivingText>
          <DrivingText size="caption" numberOfLines={3} style={textStyle}>
            {message}
          </DrivingText>
        </View>
      </View>
      <ActionRow {...actions} />
      <DoubleTapGuard />
    </>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.extraLarge,
    paddingHorizontal: SPACING.small,
  },
  landscapeBody: { flexDirection: 'row' },
  text: { flexShrink: 1, maxWidth: '100%', gap: SPACING.small },
  centeredText: { textAlign: 'center' },
});
