import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinLabels } from '../../domain/common/text';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { FieldBox } from './FieldFrame';

interface PickerButtonProps {
  label: string;
  /** Null shows `placeholder`. */
  text: string | null;
  placeholder: string;
  icon: IconName;
  isInvalid?: boolean;
  onPress: () => void;
}

/** A field's box that shows the current value and opens a picker. */
export function PickerButton({
  label,
  text,
  placeholder,
  icon,
  isInvalid,
  onPress,
}: PickerButtonProps): ReactNode {
  return (
    <Touchable accessibilityLabel={joinLabels([label, text ?? placeholder])} onPress={onPress}>
      <FieldBox isInvalid={isInvalid}>
        <AppText color={text === null ? 'textMuted' : 'text'} numberOfLines={1} style={styles.text}>
          {text ?? placeholder}
        </AppText>
        <Icon name={icon} color="textMuted" size={13} />
      </FieldBox>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: SPACING.medium, marginRight: -SPACING.tiny },
});
