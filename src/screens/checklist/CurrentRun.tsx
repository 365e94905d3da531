import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ArcGauge } from '../../components/charts/ArcGauge';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ScreenScrollView } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { describeProgress, getProgress, isRunComplete } from '../../domain/checklist/checklist';
import { SPACING } from '../../theme/metrics';
import { useIsSingleColumnLayout } from '../../theme/useScaledWidth';
import { RunItemContent } from './RunItemContent';
import type { ChecklistRunDraft } from './useChecklistRun';

export function CurrentRun({ run }: { run: ChecklistRunDraft }): ReactNode {
  const isSingleColumn = useIsSingleColumnLayout();
  const progress = getProgress(run.items);
  const { checkedCount, itemCount } = progress;
  const isComplete = isRunComplete(progress);

  return (
    <ScreenScrollView>
      <Card>
        <View style={styles.progress}>
          {!isSingleColumn && (
            <ArcGauge
              fraction={checkedCount / itemCount}
              color={isComplete ? 'success' : 'accent'}
              width={84}
            >
              <View style={styles.gaugeIcon}>
                <Icon name={isComplete ? 'check' : 'car'} color={isComplete ? 'success' : 'text'} size={22} />
              </View>
            </ArcGauge>
          )}
          <View accessible aria-live="polite" style={styles.progressText}>
            <AppText variant="heading">{describeProgress(progress)}</AppText>
            <AppText color={isComplete ? 'success' : 'textMuted'}>
              {isComplete ? 'Ready to go' : `${itemCount - checkedCount} left before you go`}
            </AppText>
          </View>
        </View>
      </Card>
      <ListGroup>
        {run.items.map((item) => (
          <Touchable
            key={item.itemId}
            role="checkbox"
            aria-checked={item.isChecked}
            accessibilityLabel={item.label}
            onPress={() => run.toggleItem(item.itemId)}
          >
            <RunItemContent item={item} />
          </Touchable>
        ))}
      </ListGroup>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.large },
  progressText: { flex: 1 },
  gaugeIcon: { marginBottom: SPACING.medium },
});
