import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import type { ChatMessage } from '../../domain/chat/chat';
import { toCalendarDate, type CalendarDate } from '../../domain/common/calendarDate';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import { MessageRow } from './MessageRow';
import { ReportSheet } from './ReportSheet';

interface MessageListProps {
  messages: ChatMessage[];
  canRetry: boolean;
  canReport: boolean;
  onStartReached: () => void;
}

const BOTTOM_ANCHORING = { startRenderingFromBottom: true };

function getMessageDate({ createdAt }: ChatMessage): CalendarDate {
  return toCalendarDate(createdAt);
}

/** As high as the distance by which the keyboard raises the screen's footer. */
function KeyboardSpacer(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { height: keyboardTranslation } = useReanimatedKeyboardAnimation();
  const animatedStyle = useAnimatedStyle(() => ({
    height: Math.max(0, -keyboardTranslation.get() - bottom),
  }));
  return <Animated.View style={animatedStyle} />;
}

export function MessageList({ messages, canRetry, canReport, onStartReached }: MessageListProps): ReactNode {
  const { formatRelativeDate } = useFormatter();
  const [answerToReport, setAnswerToReport] = useState<ChatMessage | null>(null);
  const listRef = useRef<FlashListRef<ChatMessage>>(null);
  const listHeightRef = useRef(0);
  const lastMessageRef = useRef(messages.at(-1));

  // Scrolls to the top of the last message, so that a reply taller than the list is read from its start.
  useEffect(() => {
    const lastMessage = messages.at(-1);
    const previous = lastMessageRef.current;
    lastMessageRef.current = lastMessage;
    if (lastMessage?.id === previous?.id && lastMessage?.status === previous?.status) return;
    void listRef.current?.scrollToIndex({ index: messages.length - 1, animated: true });
  }, [messages]);

  // The keyboard and a growing input both shrink the list.
  function keepEndVisible({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < listHeightRef.current) listRef.current?.scrollToEnd({ animated: false });
    listHeightRef.current = layout.height;
  }

  function renderMessage({ item: message, index }: ListRenderItemInfo<ChatMessage>): ReactElement {
    const previousMessage = messages[index - 1];
    const date = getMessageDate(message);
    const startsDay = !previousMessage || getMessageDate(previousMessage) !== date;
    return (
      <>
        {startsDay && (
          <AppText variant="label" style={styles.date}>
            {formatRelativeDate(date)}
          </AppText>
        )}
        <MessageRow message={message} canRetry={canRetry} onReport={canReport ? setAnswerToReport : null} />
      </>
    );
  }

  return (
    <>
      <View style={styles.list} onLayout={keepEndVisible}>
        <FlashList
          ref={listRef}
          data={messages}
          keyExtractor={({ id }) => id}
          getItemType={({ role }) => role}
          renderItem={renderMessage}
          contentContainerStyle={styles.content}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={BOTTOM_ANCHORING}
          onStartReached={onStartReached}
        />
      </View>
      <KeyboardSpacer />
      {answerToReport && <ReportSheet answer={answerToReport} onClose={() => setAnswerToReport(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: SPACING.large },
  date: { paddingTop: SPACING.tiny, paddingBottom: SPACING.medium, textAlign: 'center' },
});
