import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { DetailRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextButton } from '../../../components/TextButton';
import { Touchable } from '../../../components/Touchable';
import type { Vehicle } from '../../../domain/vehicles/vehicle';
import { listFactSuggestions, type VehicleFact } from '../../../domain/vehicles/vehicleFacts';
import { useAppNavigation } from '../../../navigation/routes';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/theme';

function FactSuggestions({
  vehicle,
  onSelect,
}: {
  vehicle: Vehicle;
  onSelect: (label: string) => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      <AppText variant="caption">Keep the details that you always have to look up.</AppText>
      <View style={styles.suggestions}>
        {listFactSuggestions(vehicle).map(({ label }) => (
          <Touchable
            key={label}
            accessibilityLabel={`Add ${label.toLowerCase()}`}
            onPress={() => onSelect(label)}
            style={styles.target}
          >
            <View style={styles.suggestion}>
              <Icon name="plus" color="accentText" size={11} />
              <AppText variant="captionStrong">{label}</AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

/** The "Good to know" section of the vehicle page, which is also a widget. */
export function VehicleFactList({ vehicle, facts }: { vehicle: Vehicle; facts: VehicleFact[] }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();

  function openEditor(focusedLabel?: string): void {
    navigation.navigate('VehicleFactsForm', { vehicleId: vehicle.id, focusedLabel });
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title="Good to know"
        trailing={
          <TextButton label="Edit" accessibilityLabel="Edit Good to know" icon="pen" onPress={openEditor} />
        }
      />
      {facts.length === 0 ? (
        <FactSuggestions vehicle={vehicle} onSelect={openEditor} />
      ) : (
        <ListGroup>
          {facts.map((fact, index) => (
            <DetailRow key={index} {...fact} />
          ))}
        </ListGroup>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  section: { width: '100%', marginTop: -SPACING.small },
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.small,
    marginTop: 6,
    marginBottom: -SPACING.tiny,
  },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACING.tiny },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.surfaceRaised,
  },
}));
