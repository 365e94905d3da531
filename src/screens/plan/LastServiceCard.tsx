import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, CARD_PADDING } from '../../components/Card';
import { TextButton } from '../../components/TextButton';
import type { DistanceUnit } from '../../domain/common/units';
import { SPACING } from '../../theme/metrics';
import { CompletionFields } from './CompletionFields';
import type { PlanControl } from './planControl';

const MONTH_COUNT = 30;

export function LastServiceCard({ control, unit }: { control: PlanControl; unit: DistanceUnit }): ReactNode {
  const { field: unknownField } = useController({ control, name: 'isLastServiceUnknown' });
  const isUnknown = unknownField.value;
  const hasOnlyDate = useWatch({
    control,
    name: 'lastService',
    compute: ({ date, odometer }) => date !== null && odometer.trim() === '',
  });

  return (
    <Card isPadded={false}>
      <View style={styles.body}>
        <AppText role="heading" variant="subheading">
          When was its last service?
        </AppText>
        {isUnknown ? (
          <AppText color="textMuted">
            No problem. You’ll be reminded to have these checked within two weeks.
          </AppText>
        ) : (
          <CompletionFields
            control={control}
            name="lastService"
            dateLabel="Date"
            odometerLabel="Odometer"
            sheetTitle="Last service"
            monthCount={MONTH_COUNT}
            unit={unit}
          />
        )}
        {hasOnlyDate && !isUnknown && (
          <AppText variant="caption">
            Without the reading, jobs that go only by distance are due for a check in two weeks.
          </AppText>
        )}
      </View>
      <TextButton
        isPadded
        label={isUnknown ? 'Enter the last service' : 'I don’t know'}
        icon={isUnknown ? 'pen' : 'question-circle'}
        onPress={() => unknownField.onChange(!isUnknown)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { ...CARD_PADDING, paddingBottom: 0, gap: SPACING.small },
});
