import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Columns } from '../../../components/Columns';
import { TextButton } from '../../../components/TextButton';
import type { ScannedFields } from '../../../domain/maintenance/invoiceFields';
import { repeatsByDistance } from '../../../domain/maintenance/jobSelection';
import type { RecordFields } from '../../../domain/maintenance/serviceRecordForm';
import { canPrefillReading } from '../../../domain/maintenance/visitReading';
import { useToday } from '../../../hooks/useAppState';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/metrics';
import { DateField } from '../../common/DateField';
import { EntryOdometerField } from '../../odometer/EntryOdometerField';
import { useScanHint } from '../../receipts/useScanHint';
import type { RecordEditor } from './useRecordForm';

/** Clears a prefilled reading that the owner has not edited, once the form has a date to which it does not apply. */
function usePrefillReset({ form, data, initialVisit }: RecordEditor): void {
  const { formatNumberInput } = useFormatter();
  const date = useWatch({ control: form.control, name: 'date' });
  const isOutdated = data.storedVisit === null && !canPrefillReading(data.lastReadingDate, date);
  const prefilledText = formatNumberInput(initialVisit.odometer);
  const { getValues, setValue } = form;

  useEffect(() => {
    if (isOutdated && getValues('odometer') === prefilledText) setValue('odometer', '');
  }, [getValues, isOutdated, prefilledText, setValue]);
}

export function DateAndReadingFields({
  editor,
  scannedFields,
}: {
  editor: RecordEditor;
  scannedFields: ScannedFields;
}): ReactNode {
  const { form, data, vehicle, readings } = editor;
  const { control } = form;
  const today = useToday();
  const { formatDistance, formatNumberInput } = useFormatter();
  const dateHint = useScanHint(editor.form.control, scannedFields, 'date');
  const odometerText = useWatch({ control, name: 'odometer' });
  const hasDistanceRepeat = useWatch({
    control,
    compute: (fields: RecordFields) => repeatsByDistance(fields, data.reminders),
  });
  usePrefillReset(editor);

  const { estimatedOdometer, nearestOdometer, mistypedOdometer } = readings;
  const isMistyped = mistypedOdometer !== null && odometerText === formatNumberInput(mistypedOdometer);
  const usesNearestReading = hasDistanceRepeat && odometerText.trim() === '';
  const lacksReading = usesNearestReading && nearestOdometer === null;

  function getOdometerHint(): string | undefined {
    if (isMistyped) return 'Looks mistyped';
    if (!usesNearestReading || nearestOdometer === null) return undefined;
    return `Counts from ${formatDistance(nearestOdometer, vehicle.odometerUnit)}`;
  }

  return (
    <View>
      <Columns>
        <DateField control={control} name="date" label="Date" maxDate={today} hint={dateHint} />
        <EntryOdometerField
          control={control}
          name="odometer"
          vehicle={vehicle}
          hint={getOdometerHint()}
          isRequired={lacksReading}
        />
      </Columns>
      {lacksReading && estimatedOdometer !== null && (
        <View style={styles.estimate}>
          <TextButton
            label={`Use the estimate, ${formatDistance(estimatedOdometer, vehicle.odometerUnit)}`}
            icon="road"
            onPress={() =>
              form.setValue('odometer', formatNumberInput(estimatedOdometer), {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  estimate: { alignItems: 'flex-end', marginBottom: -SPACING.small },
});
