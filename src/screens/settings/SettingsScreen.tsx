import type { ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useUnarchivedVehicles } from '../../hooks/useAppState';
import type { ScreenProps } from '../../navigation/routes';
import { BackupSettings } from '../backup/BackupSettings';
import { ChatSettings } from '../chat/ChatSettings';
import { StackHeader } from '../common/StackHeader';
import { InCarSettings } from '../driving/InCarSettings';
import { AppPreferences } from './AppPreferences';
import { UnitPreferences } from './UnitPreferences';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const vehicleCount = useUnarchivedVehicles().length;
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <ListGroup>
        <ListRow
          title="Vehicles"
          icon="car-side"
          value={String(vehicleCount)}
          onPress={() => navigation.navigate('Vehicles')}
        />
      </ListGroup>
      <SectionHeader title="In the car" />
      <InCarSettings />
      <SectionHeader title="Units" />
      <UnitPreferences />
      <SectionHeader title="App" />
      <AppPreferences />
      <SectionHeader title="Assistant" />
      <ChatSettings />
      <SectionHeader title="Your data" />
      <ListGroup>
        <ListRow
          title="Import history"
          caption="From Fuelio, Drivvo or a spreadsheet"
          icon="file-import"
          onPress={() => navigation.navigate('Import')}
        />
      </ListGroup>
      <BackupSettings />
      <ListGroup>
        <ListRow
          title="About Dashkeep"
          icon="info"
          color="textMuted"
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
    </Screen>
  );
}
