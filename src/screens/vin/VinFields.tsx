import { useEffect, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { TextField } from '../../components/form/TextField';
import { Touchable } from '../../components/Touchable';
import { joinDetails, joinLabels } from '../../domain/common/text';
import { selectModelYear, type VinDecode } from '../../domain/vin/decodeVin';
import { findVinError, normalizeVin } from '../../domain/vin/vinFormat';
import { useAppNavigation } from '../../navigation/routes';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { useFormDraft } from '../common/useFormDraft';
import type { VehicleForm } from '../vehicles/form/useVehicleForm';
import { DecodeConflictSheet } from './DecodeConflictSheet';
import { DuplicateVinWarning } from './DuplicateVinWarning';
import { SET_VALUE_OPTIONS, useAppliedDecode } from './useAppliedDecode';
import { useVinDecoder } from './useVinDecoder';
import { formatCharacterCount, VIN_INPUT_PROPS } from './vinPresentation';
import { VinScanSheet } from './VinScanSheet';
import { VinSummaryCard } from './VinSummaryCard';

interface VinFieldsProps {
  /** Null for a new vehicle. */
  vehicleId: string | null;
  form: VehicleForm;
  /** The latest decode, made here or on the Decode VIN screen. */
  decode: VinDecode | null;
  onDecode: (decode: VinDecode) => void;
}

function DecodeResult({ form, decode }: Pick<VinFieldsProps, 'form'> & { decode: VinDecode }): ReactNode {
  const navigation = useAppNavigation();
  const formYear = useWatch({ control: form.control, name: 'year' });
  const { vin, region, country } = decode;
  return (
    <VinSummaryCard
      decode={selectModelYear(decode, Number(formYear))}
      onSelectYear={(year) => form.setValue('year', String(year), SET_VALUE_OPTIONS)}
    >
      <Touchable
        accessibilityLabel={joinLabels(['Details', region, country])}
        onPress={() => navigation.navigate('VinDecode', { formVin: vin })}
        style={styles.detailsLink}
      >
        <AppText variant="caption" style={styles.fill}>
          {joinDetails([region, country])}
        </AppText>
        <AppText variant="strong" color="accentText">
          Details
        </AppText>
      </Touchable>
    </VinSummaryCard>
  );
}

/** The vehicle form's VIN field, with Decode, Scan VIN and the result. */
export function VinFields({ vehicleId, form, decode, onDecode }: VinFieldsProps): ReactNode {
  const { control, getFieldState, setError, setFocus, trigger } = form;
  const { findDecode, saveRecentVin } = useVinDecoder();
  const input = useWatch({ control, name: 'vin' });
  const [isScanOpen, setIsScanOpen] = useState(false);
  const { getDraft } = useFormDraft(form);
  const { pendingProposal, applyFields, dismissProposal } = useAppliedDecode(form, decode, vehicleId);

  // The form itself revalidates on change only after a submit.
  useEffect(() => {
    if (getFieldState('vin').invalid) void trigger('vin');
  }, [input, getFieldState, trigger]);

  function decodeText(text: string): void {
    const newDecode = findDecode(text);
    if (!newDecode) {
      setError('vin', { message: findVinError(normalizeVin(text)) ?? undefined }, { shouldFocus: true });
      return;
    }
    Keyboard.dismiss();
    onDecode(selectModelYear(newDecode, Number(form.getValues('year'))));
    void saveRecentVin(newDecode.vin);
  }

  return (
    <>
      <TextField
        {...VIN_INPUT_PROPS}
        control={control}
        name="vin"
        label="VIN"
        placeholder="Optional. Fills in the rest."
        suffix={formatCharacterCount(input)}
      />
      <DuplicateVinWarning vin={normalizeVin(input)} vehicleId={vehicleId} />
      <Columns>
        <Button label="Decode" icon="barcode" variant="secondary" onPress={() => decodeText(input)} />
        <Button label="Scan VIN" icon="camera" variant="secondary" onPress={() => setIsScanOpen(true)} />
      </Columns>
      {decode?.vin === normalizeVin(input) && <DecodeResult form={form} decode={decode} />}
      {pendingProposal && (
        <DecodeConflictSheet proposal={pendingProposal} onApply={applyFields} onClose={dismissProposal} />
      )}
      {isScanOpen && (
        <VinScanSheet
          getDraft={() => getDraft('scanVin')}
          onSelect={decodeText}
          onEnterManually={() => setFocus('vin')}
          onClose={() => setIsScanOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexShrink: 1 },
  detailsLink: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    marginVertical: -SPACING.small,
  },
});
