import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/form/FieldFrame';
import { TextBox } from '../../components/form/TextBox';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { selectModelYear } from '../../domain/vin/decodeVin';
import { findVinError, isIncompleteVin, normalizeVin } from '../../domain/vin/vinFormat';
import { useUnarchivedVehicles } from '../../hooks/useAppState';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { useIsNarrowLayout } from '../../theme/useScaledWidth';
import { StackHeader } from '../common/StackHeader';
import { ApplyVinSheet } from './ApplyVinSheet';
import { DuplicateVinWarning } from './DuplicateVinWarning';
import { RecentVins } from './RecentVins';
import { useVinDecoder } from './useVinDecoder';
import { VinDetails } from './VinDetails';
import { formatCharacterCount, VIN_INPUT_PROPS } from './vinPresentation';
import { VinScanSheet } from './VinScanSheet';

export function VinDecodeScreen({ navigation, route }: ScreenProps<'VinDecode'>): ReactNode {
  const formVin = route.params?.formVin;
  const vehicles = useUnarchivedVehicles();
  const isNarrow = useIsNarrowLayout();
  const { findDecode, saveRecentVin } = useVinDecoder();
  const inputRef = useRef<TextInput>(null);
  const [input, setInput] = useState(formVin ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const [openSheet, setOpenSheet] = useState<'scan' | 'apply' | null>(null);

  const vin = normalizeVin(input);
  const defaultDecode = findDecode(vin);
  const decode = defaultDecode && selectModelYear(defaultDecode, selectedYear);
  const errorMessage = isIncompleteVin(vin) && !isSubmitted ? null : findVinError(vin);

  function changeInput(text: string): void {
    setInput(text);
    setIsSubmitted(false);
    setSelectedYear(null);
    const newDecode = findDecode(text);
    if (!newDecode) return;
    Keyboard.dismiss();
    void saveRecentVin(newDecode.vin);
  }

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function openVehicleForm(vehicle?: Vehicle): void {
    closeSheet();
    navigation.replace('VehicleForm', { vehicleId: vehicle?.id, decode });
  }

  function applyToVehicle(): void {
    if (formVin !== undefined) navigation.popTo('VehicleForm', { decode }, { merge: true });
    else if (vehicles.length === 0) openVehicleForm();
    else setOpenSheet('apply');
  }

  const clearButton = input !== '' && (
    <IconButton icon="backspace" accessibilityLabel="Clear VIN" onPress={() => changeInput('')} />
  );
  const footer = decode ? (
    <Button label="Apply to vehicle" onPress={applyToVehicle} />
  ) : (
    <Button label="Decode" onPress={() => setIsSubmitted(true)} />
  );

  return (
    <Screen header={<StackHeader title="Decode VIN" action={clearButton} />} footer={footer}>
      <View style={[styles.inputGroup, !isNarrow && styles.inputRow]}>
        <View style={!isNarrow && styles.input}>
          <TextBox
            {...VIN_INPUT_PROPS}
            ref={inputRef}
            label="VIN"
            placeholder="Enter a VIN"
            value={input}
            suffix={formatCharacterCount(input)}
            isInvalid={errorMessage !== null}
            onChangeText={changeInput}
            onSubmitEditing={() => setIsSubmitted(true)}
          />
        </View>
        <Button label="Scan" icon="camera" variant="secondary" onPress={() => setOpenSheet('scan')} />
      </View>
      <FieldMessage error={errorMessage ?? undefined} />
      {formVin === undefined && <DuplicateVinWarning vin={vin} vehicleId={null} />}
      {decode ? (
        <VinDetails decode={decode} onSelectYear={setSelectedYear} />
      ) : (
        <RecentVins onSelect={changeInput} />
      )}
      {openSheet === 'scan' && (
        <VinScanSheet
          onSelect={changeInput}
          onEnterManually={() => inputRef.current?.focus()}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'apply' && (
        <ApplyVinSheet vehicles={vehicles} onSelect={openVehicleForm} onClose={closeSheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Stacked, the button is above the input, so that the error stays next to the input.
  inputGroup: { flexDirection: 'column-reverse', gap: SPACING.small },
  inputRow: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1 },
});
