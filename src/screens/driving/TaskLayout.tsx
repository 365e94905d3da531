import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { ActionRow, type ActionRowProps } from './DrivingButton';
import { DrivingLayoutContext, MIN_SUMMARY_HEIGHT, MIN_TARGET_SIZE } from './drivingLayout';

interface TaskLayoutProps extends ActionRowProps {
  summary: ReactNode;
  children: ReactNode;
}

/**
 * Puts `children` between the summary and the actions in portrait, and beside them in landscape. The primary
 * action is in the bottom right corner, as in `DrivingMessage`, so a double tap on Save cannot reach Undo.
 */
export function TaskLayout({ summary, children, ...actions }: TaskLayoutProps): ReactNode {
  const { gap, isLandscape } = use(DrivingLayoutContext);
  // The keypad has 4 keys along the screen's longer side.
  const minContentLength = 4 * MIN_TARGET_SIZE + 3 * gap;
  const summaryView = <View style={styles.summary}>{summary}</View>;

  if (isLandscape) {
    return (
      <View style={[styles.landscapePanel, { gap }]}>
        <View style={[styles.content, { minWidth: minContentLength }]}>{children}</View>
        <View style={styles.sideColumn}>
          {summaryView}
          <ActionRow {...actions} />
        </View>
        <DoubleTapGuard />
      </View>
    );
  }
  return (
    <View style={[styles.portraitPanel, { gap }]}>
      {summaryView}
      <View style={[styles.content, { minHeight: minContentLength }]}>{children}</View>
      <ActionRow {...actions} />
      <DoubleTapGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  portraitPanel: { flex: 1 },
  landscapePanel: { flex: 1, flexDirection: 'row' },
  sideColumn: { flex: 3 },
  // Its size does not depend on its text, so the targets never move.
  summary: { flex: 1, minHeight: MIN_SUMMARY_HEIGHT, justifyContent: 'center' },
  content: { flex: 4 },
});
