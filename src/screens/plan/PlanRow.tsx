import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CheckIndicator } from '../../components/CheckRow';
import { Touchable } from '../../components/Touchable';
import { joinLabels } from '../../domain/common/text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { useIsSingleColumnLayout } from '../../theme/useScaledWidth';

interface AnswerChipProps {
  /** Names the question for screen readers. */
  label: string;
  text: string;
  isAnswered: boolean;
  onPress: () => void;
}

function AnswerChip({ label, text, isAnswered, onPress }: AnswerChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable accessibilityLabel={joinLabels([label, text])} onPress={onPress} style={styles.chipTarget}>
      <View style={styles.chip}>
        <AppText variant="captionStrong" color={isAnswered ? 'text' : 'accentText'}>
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

interface PlanRowProps {
  title: string;
  caption: string;
  isChecked: boolean;
  onToggle: () => void;
  answer: AnswerChipProps | null;
  /** Shown below the row. */
  detail?: ReactNode;
}

/** A checkbox for one preset, with the chip that changes its answer. */
export function PlanRow({ title, caption, isChecked, onToggle, answer, detail }: PlanRowProps): ReactNode {
  const styles = useStyles();
  const isStacked = useIsSingleColumnLayout();
  return (
    <View style={styles.container}>
      <View style={!isStacked && styles.row}>
        <Touchable
          role="checkbox"
          aria-checked={isChecked}
          accessibilityLabel={joinLabels([title, caption])}
          onPress={onToggle}
          style={[styles.checkbox, !isStacked && styles.body]}
        >
          <CheckIndicator role="checkbox" isChecked={isChecked} />
          <View style={styles.body}>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="caption">{caption}</AppText>
          </View>
        </Touchable>
        {answer && (
          <View style={isStacked && styles.stackedAnswer}>
            <AnswerChip {...answer} />
          </View>
        )}
      </View>
      {detail ? <View style={styles.detail}>{detail}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { paddingHorizontal: SPACING.large },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium, paddingVertical: 10 },
  body: { flex: 1 },
  stackedAnswer: { alignItems: 'flex-start', paddingBottom: SPACING.medium },
  detail: { paddingBottom: SPACING.medium },
  chipTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surfaceRaised,
  },
}));
