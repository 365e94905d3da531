import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { ChatMessage } from '../../domain/chat/chat';
import { VIN_PLACEHOLDER } from '../../domain/chat/redactVins';
import { joinLabels } from '../../domain/common/text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { describeChatFailure } from './failureMessages';
import { TypingIndicator } from './TypingIndicator';
import { useQuestionActions } from './useQuestionActions';

const VIN_NOTICE = 'VIN removed for your privacy';

interface MessageActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function MessageAction({ icon, label, onPress }: MessageActionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.action}>
      <Icon name={icon} color="accentText" size={12} />
      <AppText variant="strong" color="accentText">
        {label}
      </AppText>
    </Touchable>
  );
}

function ReportAction({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel="Report this answer"
      onPress={onPress}
      style={[styles.action, styles.report]}
    >
      <Icon name="flag" color="textMuted" size={11} />
      <AppText variant="caption">Report this answer</AppText>
    </Touchable>
  );
}

function ReportedLabel(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.action, styles.report]}>
      <Icon name="check" color="success" size={11} />
      <AppText variant="caption">Reported</AppText>
    </View>
  );
}

function VinNotice(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.vinNotice}>
      <Icon name="lock" color="onAccent" size={11} />
      <AppText variant="captionStrong" color="onAccent" style={styles.vinNoticeText}>
        {VIN_NOTICE}
      </AppText>
    </View>
  );
}

interface MessageRowProps {
  message: ChatMessage;
  canRetry: boolean;
  /** Null hides the report action. */
  onReport: ((answer: ChatMessage) => void) | null;
}

/** A message's bubble. A question is followed by the state of its request, and an answer by its report action. */
export function MessageRow({ message, canRetry, onReport }: MessageRowProps): ReactNode {
  const styles = useStyles();
  const { retryQuestion, stopRequest } = useQuestionActions();
  const isQuestion = message.role === 'user';
  const hasRemovedVin = isQuestion && message.text.includes(VIN_PLACEHOLDER);

  return (
    <View style={styles.row}>
      <View
        accessible
        role="article"
        aria-label={joinLabels([
          `${isQuestion ? 'You' : 'AI'}: ${message.text}`,
          hasRemovedVin && VIN_NOTICE,
        ])}
        style={[styles.bubble, isQuestion ? styles.question : styles.reply]}
      >
        <AppText selectable color={isQuestion ? 'onAccent' : 'text'}>
          {message.text}
        </AppText>
        {hasRemovedVin && <VinNotice />}
      </View>
      {message.isReported && <ReportedLabel />}
      {!isQuestion && !message.isReported && onReport && <ReportAction onPress={() => onReport(message)} />}
      {message.status === 'pending' && (
        <View style={styles.progress}>
          <View style={[styles.bubble, styles.reply]}>
            <TypingIndicator />
          </View>
          <MessageAction icon="stop" label="Stop" onPress={stopRequest} />
        </View>
      )}
      {message.status === 'failed' && (
        <View style={styles.failure}>
          <AppText variant="captionStrong" color="danger" style={styles.failureText}>
            {describeChatFailure(message.failureReason)}
          </AppText>
          {canRetry && <MessageAction icon="redo" label="Retry" onPress={() => retryQuestion(message)} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { paddingBottom: SPACING.medium },
  bubble: { maxWidth: '86%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADIUS.card },
  question: { alignSelf: 'flex-end', borderBottomRightRadius: RADIUS.tag, backgroundColor: palette.accent },
  reply: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: RADIUS.tag,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.large, marginTop: SPACING.medium },
  failure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.medium },
  failureText: { flexShrink: 1, paddingVertical: 6, textAlign: 'right' },
  action: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
  // The empty part of the touch target replaces the row's bottom padding.
  report: { alignSelf: 'flex-start', paddingHorizontal: SPACING.tiny, marginBottom: -SPACING.medium },
  vinNotice: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 6 },
  vinNoticeText: { flexShrink: 1 },
}));
