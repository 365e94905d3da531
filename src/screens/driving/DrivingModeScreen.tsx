import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { SystemBars } from '../../components/SystemBars';
import { useAndroidBack } from '../../components/useAndroidBack';
import { useFeedback } from '../../hooks/useFeedback';
import type { ScreenProps } from '../../navigation/routes';
import { ThemeContext } from '../../theme/theme';
import { useChecklistRun } from '../checklist/useChecklistRun';
import { ChecklistPanel } from './ChecklistPanel';
import { DrivingLayoutContext, getDrivingLayout, INITIAL_LAYOUT } from './drivingLayout';
import { DrivingMenu } from './DrivingMenu';
import { FuelPanel } from './FuelPanel';
import { useDrivingSession } from './useDrivingSession';
import { useDrivingVehicle } from './useDrivingVehicle';

function AndroidBackHandler({ onBack }: { onBack: () => void }): ReactNode {
  useAndroidBack(onBack);
  return null;
}

/** The keypad and the checklist are panels of this one route, so that the display stays awake in them. */
export function DrivingModeScreen({ navigation, route }: ScreenProps<'DrivingMode'>): ReactNode {
  const isFocused = useIsFocused();
  const [layout, setLayout] = useState(INITIAL_LAYOUT);
  const [panel, setPanel] = useState<'menu' | 'fuel' | 'checklist'>('menu');
  const vehicle = useDrivingVehicle(route.params?.vehicleId ?? null, panel !== 'menu');
  const checklistRun = useChecklistRun(vehicle?.id ?? null);
  const { runAction, showSuccess } = useFeedback();
  useDrivingSession();

  function showMenu(): void {
    setPanel('menu');
  }

  function exitDrivingMode(): void {
    navigation.goBack();
    if (!checklistRun.items.some(({ isChecked }) => isChecked)) return;
    void runAction(async () => {
      const { undoFinish } = await checklistRun.finishRun();
      showSuccess('Checklist saved', { label: 'Undo', onPress: () => runAction(undoFinish) });
    }, 'The checklist couldn’t be saved. Your ticks are kept.');
  }

  return (
    <ThemeContext value="driving">
      {isFocused && <SystemBars />}
      {isFocused && <AndroidBackHandler onBack={panel === 'menu' ? exitDrivingMode : showMenu} />}
      <Screen isScrollable={false}>
        <View
          role="region"
          aria-label="Driving Mode"
          onLayout={({ nativeEvent }) => setLayout(getDrivingLayout(nativeEvent.layout))}
          style={[styles.safeArea, { padding: layout.padding }]}
        >
          <DrivingLayoutContext value={layout}>
            {panel === 'menu' && (
              <DrivingMenu
                vehicle={vehicle}
                onLogFuel={() => setPanel('fuel')}
                onOpenChecklist={() => setPanel('checklist')}
                onExit={exitDrivingMode}
              />
            )}
            {panel === 'fuel' && <FuelPanel vehicle={vehicle} onClose={showMenu} />}
            {panel === 'checklist' && <ChecklistPanel run={checklistRun} onClose={showMenu} />}
          </DrivingLayoutContext>
        </View>
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  safeArea: { flex: 1 },
});
