import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { Option } from '../../components/option';
import { OptionSheet } from '../../components/overlay/OptionSheet';
import type { Formatter } from '../../domain/common/formatter';
import type { DistanceUnit } from '../../domain/common/units';
import { describeInterval } from '../../domain/maintenance/dueDescription';
import type { LastDoneAnswer } from '../../domain/plan/planForm';
import type { OfferedPreset } from '../../domain/plan/planOffer';
import { getPresetDetails } from '../../domain/plan/presetReminders';
import { useFormatter } from '../../hooks/useFormatter';
import { CompletionFields } from './CompletionFields';
import type { PlanControl } from './planControl';
import { PlanRow } from './PlanRow';

const CUSTOM_MONTH_COUNT = 120;

const UNKNOWN_OPTION: Option<LastDoneAnswer> = {
  value: 'unknown',
  label: 'Don’t know',
  caption: 'Have it checked within two weeks',
};

function listAnswerOptions(
  { loggedJob }: OfferedPreset,
  isLastServiceUnknown: boolean,
  { formatMonth }: Formatter,
): Option<LastDoneAnswer>[] {
  const options: Option<LastDoneAnswer>[] = [];
  if (loggedJob) {
    const label = formatMonth(loggedJob.date, 'shortWithYear');
    options.push({ value: 'history', label, caption: `“${loggedJob.title}” in your service history` });
  }
  if (!isLastServiceUnknown) options.push({ value: 'lastService', label: 'Last service' });
  return [...options, { value: 'custom', label: 'Another time' }, UNKNOWN_OPTION];
}

interface ServiceRowProps {
  control: PlanControl;
  preset: OfferedPreset;
  unit: DistanceUnit;
}

/** A service job of the plan, and when it was last done. */
export function ServiceRow({ control, preset, unit }: ServiceRowProps): ReactNode {
  const formatter = useFormatter();
  const { field: selectionField } = useController({ control, name: `rows.${preset.id}.isSelected` });
  const { field: answerField } = useController({ control, name: `rows.${preset.id}.answer` });
  const isLastServiceUnknown = useWatch({ control, name: 'isLastServiceUnknown' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const isSelected = selectionField.value;
  const question = `${preset.title} last done`;
  const options = listAnswerOptions(preset, isLastServiceUnknown, formatter);
  const answer = options.find(({ value }) => value === answerField.value) ?? UNKNOWN_OPTION;
  const answerChip = {
    label: question,
    text: answer.label,
    isAnswered: answer.value !== 'unknown',
    onPress: () => setIsSheetOpen(true),
  };

  return (
    <>
      <PlanRow
        title={preset.title}
        caption={describeInterval(getPresetDetails(preset, unit), unit, formatter)}
        isChecked={isSelected}
        onToggle={() => selectionField.onChange(!isSelected)}
        answer={isSelected ? answerChip : null}
        detail={
          isSelected &&
          answer.value === 'custom' && (
            <CompletionFields
              control={control}
              name={`rows.${preset.id}`}
              dateLabel="Done in"
              odometerLabel="Done at"
              sheetTitle={question}
              monthCount={CUSTOM_MONTH_COUNT}
              unit={unit}
            />
          )
        }
      />
      {isSheetOpen && (
        <OptionSheet
          label={question}
          options={options}
          value={answer.value}
          onChange={answerField.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
