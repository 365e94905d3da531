import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFillPalette } from '../../theme/theme';
import { useIsNarrowLayout } from '../../theme/useScaledWidth';
import { RadialFill } from '../GradientFill';
import { ChatPicture, DocumentsPicture, ImportPicture, WidgetsPicture } from './cardPictures';
import { FuelTrendPicture, SpendingPicture } from './chartPictures';
import {
  ChecklistPicture,
  ChecklistRunsPicture,
  ExpensesPicture,
  RemindersPicture,
  ServiceHistoryPicture,
} from './listPictures';
import { OdometerPicture } from './OdometerPicture';
import { PICTURE_SIZE } from './pictureParts';
import { NoVehiclePicture, VinPicture } from './vehiclePictures';

const PICTURES = {
  chat: ChatPicture,
  checklist: ChecklistPicture,
  checklistRuns: ChecklistRunsPicture,
  documents: DocumentsPicture,
  expenses: ExpensesPicture,
  fuelTrend: FuelTrendPicture,
  import: ImportPicture,
  odometer: OdometerPicture,
  reminders: RemindersPicture,
  serviceHistory: ServiceHistoryPicture,
  spending: SpendingPicture,
  vehicle: NoVehiclePicture,
  vin: VinPicture,
  widgets: WidgetsPicture,
};

export type PictureName = keyof typeof PICTURES;

const NARROW_LAYOUT_SCALE = 0.68;

/** A miniature of a screen's content, hidden from screen readers. */
export function Picture({ name }: { name: PictureName }): ReactNode {
  const palette = useFillPalette();
  const scale = useIsNarrowLayout() ? NARROW_LAYOUT_SCALE : 1;
  const Content = PICTURES[name];
  return (
    <View aria-hidden style={[styles.frame, { height: PICTURE_SIZE.height * scale }]}>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <View style={styles.glow}>
          <RadialFill color={palette.accent} />
        </View>
        <Content />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', pointerEvents: 'none' },
  canvas: { ...PICTURE_SIZE, justifyContent: 'center', gap: 7 },
  glow: { position: 'absolute', top: -12, bottom: -12, left: -48, right: -48 },
});
