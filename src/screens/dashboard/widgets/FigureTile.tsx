import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card, CARD_PADDING } from '../../../components/Card';
import { Figure } from '../../../components/Figure';
import { TextButton, type TextButtonProps } from '../../../components/TextButton';
import { Touchable } from '../../../components/Touchable';
import { joinLabels } from '../../../domain/common/text';
import { SPACING } from '../../../theme/metrics';
import { getTint } from '../../../theme/palettes';
import { usePalette } from '../../../theme/theme';

interface FigureTileProps {
  gradient: 'amber' | 'slate';
  title: string;
  value: string;
  unit: string;
  caption: string;
  onPress: () => void;
  action: TextButtonProps;
}

/** A half-width gradient tile with one figure and one action. */
export function FigureTile({
  gradient,
  title,
  value,
  unit,
  caption,
  onPress,
  action,
}: FigureTileProps): ReactNode {
  const palette = usePalette();
  const color = gradient === 'amber' ? 'onAccent' : 'onGradient';
  return (
    <Card gradient={gradient} isPadded={false}>
      <Touchable
        accessibilityLabel={joinLabels([title, `${value} ${unit}`, caption])}
        onPress={onPress}
        style={styles.body}
      >
        <AppText variant="label" color={color}>
          {title}
        </AppText>
        <Figure value={value} unit={unit} color={color} />
        <AppText variant="caption" color={color}>
          {caption}
        </AppText>
      </Touchable>
      <View style={[styles.separator, { backgroundColor: getTint(palette[color]) }]} />
      <TextButton isPadded {...action} color={color} />
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { ...CARD_PADDING, flexGrow: 1, paddingBottom: SPACING.small },
  separator: { height: 1, marginHorizontal: SPACING.large },
});
