import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { createOptions } from '../../components/option';
import { OptionList } from '../../components/OptionList';
import { Sheet } from '../../components/overlay/Sheet';
import type { ChatMessage } from '../../domain/chat/chat';
import { REPORT_REASONS, REPORT_RETENTION_DAYS, type ReportReason } from '../../domain/chat/chatApi';
import { SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { describeReportFailure } from './failureMessages';
import { useAnswerReport } from './useAnswerReport';

const REASON_OPTIONS = createOptions(REPORT_REASONS, {
  offensive: 'Offensive or inappropriate',
  unsafe: 'Dangerous advice',
  incorrect: 'Wrong or misleading',
  other: 'Something else',
});

export function ReportSheet({ answer, onClose }: { answer: ChatMessage; onClose: () => void }): ReactNode {
  const styles = useStyles();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const { isSending, failureReason, sendReport } = useAnswerReport(answer, onClose);

  return (
    <Sheet title="Report this answer" onClose={onClose}>
      <View style={styles.quotation}>
        <AppText color="textMuted" numberOfLines={2}>
          {answer.text}
        </AppText>
      </View>
      <View role="radiogroup" aria-label="Reason">
        <OptionList options={REASON_OPTIONS} value={reason} onChange={setReason} />
      </View>
      <AppText variant="caption">
        This sends the whole answer and your reason to Dashkeep’s developers, who keep them for{' '}
        {REPORT_RETENTION_DAYS} days. The rest of the chat is not included.
      </AppText>
      {failureReason && (
        <Banner
          icon="exclamation-circle"
          color="danger"
          title="Couldn’t send the report"
          message={describeReportFailure(failureReason)}
        />
      )}
      <Button
        label="Send report"
        isDisabled={reason === null}
        isBusy={isSending}
        onPress={() => reason && sendReport(reason)}
      />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const useStyles = createStylesHook((palette) => ({
  quotation: { paddingLeft: SPACING.medium, borderLeftWidth: 3, borderLeftColor: palette.accent },
}));
