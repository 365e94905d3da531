import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CheckRow } from '../../components/CheckRow';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { screenContentStyles, ScreenScrollView } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { formatCount } from '../../domain/common/text';
import { describeRepeat } from '../../domain/maintenance/dueDescription';
import { listPresetReminders, PRESET_DISCLAIMER } from '../../domain/plan/presets';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useToday } from '../../hooks/useAppState';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';
import { addReminders } from '../../services/maintenance/reminderService';
import { SPACING } from '../../theme/metrics';
import { getMaintenanceIcon } from '../maintenance/reminderAppearance';

/** The empty reminder list, with typical reminders to select. */
export function PresetPicker({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const navigation = useAppNavigation();
  const services = useServices();
  const formatter = useFormatter();
  const today = useToday();
  const { runAction, showSuccess } = useFeedback();
  const [selectedTitles, setSelectedTitles] = useState<string[]>([]);
  const { isRunning: isSaving, runExclusively } = useExclusiveAction();
  const presets = listPresetReminders(vehicle, today);
  const selectedPresets = presets.filter(({ title }) => selectedTitles.includes(title));
  const needsReading = vehicle.odometer === null && selectedPresets.some(({ kind }) => kind !== 'date');
  const countText = formatCount(selectedTitles.length, 'reminder');

  function togglePreset(title: string): void {
    setSelectedTitles(
      selectedTitles.includes(title)
        ? selectedTitles.filter((selected) => selected !== title)
        : [...selectedTitles, title],
    );
  }

  async function addSelectedPresets(): Promise<void> {
    await runAction(async () => {
      await addReminders(services, vehicle.id, selectedPresets);
      setSelectedTitles([]);
      showSuccess(`${countText} added`);
    });
  }

  return (
    <>
      <ScreenScrollView>
        <EmptyState
          picture="reminders"
          title="No reminders yet"
          message="Add your own, or pick from the usual ones below."
          action={{
            label: 'Add reminder',
            icon: 'plus',
            onPress: () => navigation.navigate('ReminderForm', { vehicleId: vehicle.id }),
          }}
        />
        <SectionHeader title="Suggested for this vehicle" />
        <Footnote text={PRESET_DISCLAIMER} />
        <ListGroup>
          {presets.map((preset) => (
            <CheckRow
              key={preset.title}
              role="checkbox"
              title={preset.title}
              caption={describeRepeat(preset, vehicle.odometerUnit, formatter)}
              icon={getMaintenanceIcon(preset.title)}
              color="info"
              isChecked={selectedTitles.includes(preset.title)}
              onPress={() => togglePreset(preset.title)}
            />
          ))}
        </ListGroup>
      </ScreenScrollView>
      {selectedTitles.length > 0 && (
        <View style={[screenContentStyles.padding, styles.footer]}>
          {needsReading ? (
            <Button
              label="Enter the odometer first"
              onPress={() => navigation.navigate('OdometerForm', { vehicleId: vehicle.id })}
            />
          ) : (
            <Button
              label={`Add ${countText}`}
              isBusy={isSaving}
              onPress={() => runExclusively(addSelectedPresets)}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.medium },
});
