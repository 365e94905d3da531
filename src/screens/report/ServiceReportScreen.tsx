import { useState, type ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { formatCount, formatList } from '../../domain/common/text';
import { OMISSION_MARK } from '../../domain/report/printableText';
import { DEFAULT_REPORT_OPTIONS } from '../../domain/report/serviceReport';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { MAX_RECEIPT_MEGABYTES } from '../../services/report/appendReceipts';
import type { ReportFile } from '../../services/report/reportService';
import { StackHeader } from '../common/StackHeader';
import { ReportPreview } from './ReportPreview';
import { useReportFile } from './useReportFile';

const MAX_NAMED_TEXT_COUNT = 5;
const MAX_NAMED_TEXT_LENGTH = 24;

function describeOmittedTexts(texts: string[]): string {
  const names = texts
    .slice(0, MAX_NAMED_TEXT_COUNT)
    .map((text) => `“${[...text].slice(0, MAX_NAMED_TEXT_LENGTH).join('')}”`);
  if (texts.length > names.length) names.push(`${texts.length - names.length} more`);
  return `The report’s font can’t show ${formatList(names)}. It prints ${OMISSION_MARK} instead.`;
}

function OmissionBanners({ omittedTexts, omittedReceiptCount }: ReportFile): ReactNode {
  return (
    <>
      {omittedTexts.length > 0 && (
        <Banner
          icon="font"
          color="warning"
          title="Some text is left out"
          message={describeOmittedTexts(omittedTexts)}
        />
      )}
      {omittedReceiptCount > 0 && (
        <Banner
          icon="paperclip"
          color="warning"
          title={`${formatCount(omittedReceiptCount, 'receipt')} left out`}
          message={`A report holds up to ${MAX_RECEIPT_MEGABYTES} MB of receipts, the newest first, and none that is missing or damaged.`}
        />
      )}
    </>
  );
}

export function ServiceReportScreen({ navigation, route }: ScreenProps<'ServiceReport'>): ReactNode {
  const { fileSharer } = useServices();
  const { runAction } = useFeedback();
  const { runExclusively } = useExclusiveAction();
  const [options, setOptions] = useState(DEFAULT_REPORT_OPTIONS);
  const state = useReportFile(route.params.vehicleId, options);
  const file = state.status === 'ready' ? state.file : null;

  function shareReport({ uri }: ReportFile): Promise<void> {
    return runAction(() => fileSharer.shareFile(uri, 'application/pdf'), 'The report couldn’t be shared.');
  }

  const footer = file ? (
    <Button label="Share PDF" onPress={() => runExclusively(() => shareReport(file))} />
  ) : (
    <Button label="Cancel" variant="secondary" onPress={() => navigation.goBack()} />
  );

  return (
    <Screen header={<StackHeader title="Service report" />} footer={footer}>
      {file && <OmissionBanners {...file} />}
      <ReportPreview
        state={state}
        onOpen={() => file && navigation.navigate('ReportPages', { uri: file.uri })}
        onRetry={() => setOptions({ ...options })}
      />
      <ListGroup>
        <SwitchRow
          title="Include prices"
          isOn={options.includesPrices}
          onChange={(includesPrices) => setOptions({ ...options, includesPrices })}
        />
        <SwitchRow
          title="Include receipts"
          caption="They may show prices and your address."
          isOn={options.includesReceipts}
          onChange={(includesReceipts) => setOptions({ ...options, includesReceipts })}
        />
        <SwitchRow
          title="Include notes"
          isOn={options.includesNotes}
          onChange={(includesNotes) => setOptions({ ...options, includesNotes })}
        />
      </ListGroup>
      <Footnote text="The report never holds your insurance, loans, parking or documents." />
    </Screen>
  );
}
