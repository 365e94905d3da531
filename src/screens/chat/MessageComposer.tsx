import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FieldMessage } from '../../components/form/FieldFrame';
import { TextBox } from '../../components/form/TextBox';
import { IconButton } from '../../components/IconButton';
import { MAX_MESSAGE_LENGTH } from '../../domain/chat/chatApi';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useQuestionActions } from './useQuestionActions';

interface MessageComposerProps {
  hasConsent: boolean;
  isAwaitingReply: boolean;
}

/** The input has no `maxLength`, which would cut pasted text without notice. */
export function MessageComposer({ hasConsent, isAwaitingReply }: MessageComposerProps): ReactNode {
  const { formatNumber } = useFormatter();
  const { sendQuestion } = useQuestionActions();
  const [draft, setDraft] = useState('');
  const characterCount = [...draft.trim()].length;
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;
  const counter = `${formatNumber(characterCount)} / ${formatNumber(MAX_MESSAGE_LENGTH)}`;
  useDiscardGuard(characterCount > 0);

  function sendDraft(): Promise<void> {
    Keyboard.dismiss();
    // Text that is typed while the question is being stored stays in the input.
    return sendQuestion(draft, () => setDraft((currentDraft) => currentDraft.replace(draft, '')));
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.input}>
          <TextBox
            label="Message"
            placeholder="Ask a question"
            multiline
            editable={hasConsent}
            isInvalid={isTooLong}
            value={draft}
            onChangeText={setDraft}
          />
        </View>
        <View style={styles.sendButton}>
          <IconButton
            icon="paper-plane"
            accessibilityLabel="Send"
            variant="accent"
            isDisabled={!hasConsent || isAwaitingReply || characterCount === 0 || isTooLong}
            onPress={sendDraft}
          />
        </View>
      </View>
      {characterCount > 0 && (
        <FieldMessage hint={counter} error={isTooLong ? `${counter}. Shorten it to send.` : undefined} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.small },
  input: { flex: 1 },
  // Centers the button beside an input of one line.
  sendButton: { paddingBottom: 3 },
});
