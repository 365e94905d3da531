import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/theme';
import { CheckIndicator } from '../CheckRow';
import { Icon } from '../Icon';
import { IconBadge } from '../IconBadge';
import { ProgressBar } from '../ProgressBar';
import { MiniCard, pictureStyles, RowLines, TitleLine } from './pictureParts';

const BADGE_SIZE = 29;

const REMINDERS = [
  { icon: 'oil-can', color: 'warning', titleWidth: 84, fraction: 0.88 },
  { icon: 'sync-alt', color: 'success', titleWidth: 64, fraction: 0.55 },
  { icon: 'shield-alt', color: 'success', titleWidth: 96, fraction: 0.25 },
] as const;

export function RemindersPicture(): ReactNode {
  return REMINDERS.map(({ icon, color, titleWidth, fraction }) => (
    <MiniCard key={icon} layout={pictureStyles.row}>
      <IconBadge icon={icon} color={color} size={BADGE_SIZE} />
      <View style={pictureStyles.column}>
        <TitleLine width={titleWidth} />
        <ProgressBar fraction={fraction} color={color} />
      </View>
      <Icon name="bell" color={color === 'warning' ? 'accent' : 'border'} size={13} />
    </MiniCard>
  ));
}

const VISITS = [
  { icon: 'sync-alt', color: 'service', titleWidth: 76 },
  { icon: 'car-battery', color: 'success', titleWidth: 92 },
  { icon: 'oil-can', color: 'fuel', titleWidth: 62 },
] as const;

export function ServiceHistoryPicture(): ReactNode {
  const styles = useStyles();
  return VISITS.map(({ icon, color, titleWidth }, index) => (
    <View key={icon} style={pictureStyles.row}>
      {index > 0 && <View style={styles.timelineSegment} />}
      <IconBadge icon={icon} color={color} size={BADGE_SIZE} />
      <MiniCard layout={styles.visit}>
        <RowLines titleWidth={titleWidth} />
        <Icon name="paperclip" color="textMuted" size={11} />
        <TitleLine width={24} color={color} />
      </MiniCard>
    </View>
  ));
}

const EXPENSES = [
  { icon: 'gas-pump', color: 'fuel', titleWidth: 60, amountWidth: 32 },
  { icon: 'parking', color: 'parking', titleWidth: 84, amountWidth: 20 },
  { icon: 'wrench', color: 'service', titleWidth: 72, amountWidth: 42 },
] as const;

export function ExpensesPicture(): ReactNode {
  const styles = useStyles();
  return (
    <MiniCard layout={styles.list}>
      {EXPENSES.map(({ icon, color, titleWidth, amountWidth }) => (
        <View key={icon} style={pictureStyles.row}>
          <IconBadge icon={icon} color={color} size={34} />
          <RowLines titleWidth={titleWidth} />
          <TitleLine width={amountWidth} color={color} />
        </View>
      ))}
    </MiniCard>
  );
}

const CHECKLIST_ITEMS = [
  { icon: 'tachometer-alt', titleWidth: 96, isChecked: true },
  { icon: 'lightbulb', titleWidth: 64, isChecked: true },
  { icon: 'oil-can', titleWidth: 112, isChecked: true },
  { icon: 'id-card', titleWidth: 80, isChecked: false },
] as const;

export function ChecklistPicture(): ReactNode {
  const styles = useStyles();
  return (
    <MiniCard layout={styles.list}>
      {CHECKLIST_ITEMS.map(({ icon, titleWidth, isChecked }) => (
        <View key={icon} style={pictureStyles.row}>
          <CheckIndicator role="checkbox" isChecked={isChecked} size={20} />
          <View style={pictureStyles.column}>
            <TitleLine width={titleWidth} />
          </View>
          <IconBadge icon={icon} color="textMuted" size={26} />
        </View>
      ))}
    </MiniCard>
  );
}

const RUN_TITLE_WIDTHS = [78, 62, 88];

export function ChecklistRunsPicture(): ReactNode {
  return RUN_TITLE_WIDTHS.map((titleWidth) => (
    <MiniCard key={titleWidth} layout={pictureStyles.row}>
      <IconBadge icon="calendar-day" color="info" size={BADGE_SIZE} />
      <RowLines titleWidth={titleWidth} />
      <Icon name="check-circle" color="success" />
    </MiniCard>
  ));
}

const useStyles = createStylesHook((palette) => ({
  list: { flex: 1, justifyContent: 'space-evenly', paddingHorizontal: 14 },
  visit: { ...pictureStyles.row, flex: 1, height: 46 },
  timelineSegment: {
    position: 'absolute',
    top: -13,
    left: BADGE_SIZE / 2 - 1,
    width: 2,
    height: 19,
    backgroundColor: palette.border,
  },
}));
