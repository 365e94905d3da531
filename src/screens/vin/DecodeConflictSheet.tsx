import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CheckIndicator } from '../../components/CheckRow';
import { Columns } from '../../components/Columns';
import { Sheet } from '../../components/overlay/Sheet';
import { Touchable } from '../../components/Touchable';
import type { Region } from '../../domain/common/region';
import { joinLabels } from '../../domain/common/text';
import { getFuelTypeLabel } from '../../domain/fuel/fuelLabels';
import { BODY_TYPE_LABELS } from '../../domain/vehicles/vehicle';
import {
  copyFields,
  type DecodedFieldName,
  type DecodedFields,
  type DecodeProposal,
} from '../../domain/vin/decodedFields';
import { useServices } from '../../hooks/useRuntime';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

interface DecodeConflictSheetProps {
  proposal: DecodeProposal;
  onApply: (fields: DecodedFields) => void;
  onClose: () => void;
}

interface ValueOptionProps {
  source: string;
  value: string;
  isChecked: boolean;
  onPress: () => void;
}

const FIELD_LABELS: Record<DecodedFieldName, string> = {
  make: 'Make',
  model: 'Model',
  year: 'Year',
  fuelType: 'Fuel type',
  bodyType: 'Body type',
};

function formatValue(fields: DecodedFields, name: DecodedFieldName, region: Region): string {
  if (name === 'fuelType') return getFuelTypeLabel(fields.fuelType, region);
  if (name === 'bodyType') return BODY_TYPE_LABELS[fields.bodyType];
  return fields[name] || 'Leave blank';
}

function ValueOption({ source, value, isChecked, onPress }: ValueOptionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      accessibilityLabel={joinLabels([value, source])}
      onPress={onPress}
      style={[styles.option, isChecked && styles.checkedOption]}
    >
      <View style={styles.optionHeader}>
        <AppText variant="caption" style={styles.source}>
          {source}
        </AppText>
        <CheckIndicator role="radio" isChecked={isChecked} size={20} />
      </View>
      <AppText variant="strong">{value}</AppText>
    </Touchable>
  );
}

/** Shows the owner's value beside the decoded one for each conflict, with the decoded one selected. */
export function DecodeConflictSheet({ proposal, onApply, onClose }: DecodeConflictSheetProps): ReactNode {
  const { currentFields, knownFields, proposedFields, conflictNames } = proposal;
  const { region } = useServices();
  const styles = useStyles();
  const [isKept, setIsKept] = useState<Partial<Record<DecodedFieldName, boolean>>>({});

  function applySelection(): void {
    onApply(
      copyFields(
        proposedFields,
        currentFields,
        conflictNames.filter((name) => isKept[name]),
      ),
    );
  }

  return (
    <Sheet title="Which is right?" onClose={onClose}>
      <AppText color="textMuted">This VIN doesn’t match what you entered.</AppText>
      {conflictNames.map((name) => (
        <View key={name} role="radiogroup" aria-label={FIELD_LABELS[name]} style={styles.field}>
          <AppText variant="label">{FIELD_LABELS[name]}</AppText>
          <Columns hasEqualHeights>
            <ValueOption
              source="You entered"
              value={formatValue(currentFields, name, region)}
              isChecked={isKept[name] === true}
              onPress={() => setIsKept({ ...isKept, [name]: true })}
            />
            <ValueOption
              source={knownFields[name] === undefined ? 'Not in VIN' : 'From VIN'}
              value={formatValue(proposedFields, name, region)}
              isChecked={!isKept[name]}
              onPress={() => setIsKept({ ...isKept, [name]: false })}
            />
          </Columns>
        </View>
      ))}
      <Button label="Use selected" onPress={applySelection} />
      <Button label="Keep my details" variant="plain" onPress={onClose} />
    </Sheet>
  );
}

const useStyles = createStylesHook((palette) => ({
  field: { gap: SPACING.small },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    padding: SPACING.medium,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
    borderColor: palette.border,
  },
  checkedOption: { borderColor: palette.accent },
  optionHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  source: { flex: 1 },
}));
