import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import type { KeypadKey } from '../../domain/driving/amountKeypad';
import { useServices } from '../../hooks/useRuntime';
import { DrivingButton } from './DrivingButton';
import { DrivingLayoutContext } from './drivingLayout';
import { DrivingText } from './DrivingText';

const PORTRAIT_ROWS: KeypadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'backspace'],
];

const LANDSCAPE_ROWS: KeypadKey[][] = [
  ['1', '2', '3', 'backspace'],
  ['4', '5', '6', '.'],
  ['7', '8', '9', '0'],
];

const KEY_LABELS: Partial<Record<KeypadKey, string>> = { '.': 'Decimal point', backspace: 'Backspace' };

interface KeypadProps {
  /** False disables the decimal key. */
  allowsFraction: boolean;
  onKeyPress: (key: KeypadKey) => void;
}

export function Keypad({ allowsFraction, onKeyPress }: KeypadProps): ReactNode {
  const { region } = useServices();
  const { gap, isLandscape } = use(DrivingLayoutContext);
  const rows = isLandscape ? LANDSCAPE_ROWS : PORTRAIT_ROWS;

  return (
    <View style={[styles.keypad, { gap }]}>
      {rows.map((keys) => (
        <View key={keys.join()} style={[styles.row, { gap }]}>
          {keys.map((key) => (
            <DrivingButton
              key={key}
              accessibilityLabel={KEY_LABELS[key] ?? key}
              disabled={key === '.' && !allowsFraction}
              onPress={() => onKeyPress(key)}
              style={styles.key}
            >
              {key === 'backspace' ? (
                <Icon name="backspace" color="textMuted" size={30} />
              ) : (
                <DrivingText size="headline">{key === '.' ? region.decimalSeparator : key}</DrivingText>
              )}
            </DrivingButton>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  key: { flex: 1 },
});
