import type { ComponentType } from 'react';
import type { IconAppearance } from '../../components/IconBadge';
import type { WidgetType } from '../../domain/dashboard/widgets';
import { ChecklistWidget } from './widgets/ChecklistWidget';
import { DocumentsWidget } from './widgets/DocumentsWidget';
import { DrivingModeWidget } from './widgets/DrivingModeWidget';
import { ExpenseChartWidget } from './widgets/ExpenseChartWidget';
import { FuelEconomyWidget } from './widgets/FuelEconomyWidget';
import { MonthExpensesWidget } from './widgets/MonthExpensesWidget';
import { NextReminderWidget } from './widgets/NextReminderWidget';
import { OdometerWidget } from './widgets/OdometerWidget';
import type { WidgetProps } from './widgets/widgetProps';

interface WidgetDefinition extends IconAppearance {
  title: string;
  caption: string;
  Component: ComponentType<WidgetProps>;
}

export const WIDGET_DEFINITIONS: Record<WidgetType, WidgetDefinition> = {
  nextReminder: {
    title: 'Next reminder',
    caption: 'What is due first',
    icon: 'bell',
    color: 'warning',
    Component: NextReminderWidget,
  },
  monthExpenses: {
    title: 'Month expenses',
    caption: 'Spent so far this month',
    icon: 'wallet',
    color: 'accentText',
    Component: MonthExpensesWidget,
  },
  odometer: {
    title: 'Odometer',
    caption: 'Latest reading',
    icon: 'road',
    color: 'textMuted',
    Component: OdometerWidget,
  },
  drivingMode: {
    title: 'Driving Mode',
    caption: 'One tap to start',
    icon: 'car',
    color: 'info',
    Component: DrivingModeWidget,
  },
  checklist: {
    title: 'Checklist',
    caption: 'Pre-trip check',
    icon: 'clipboard-check',
    color: 'success',
    Component: ChecklistWidget,
  },
  documents: {
    title: 'Documents',
    caption: 'Count and next expiry',
    icon: 'folder',
    color: 'info',
    Component: DocumentsWidget,
  },
  expenseChart: {
    title: 'Expense chart',
    caption: 'Last 6 months',
    icon: 'chart-bar',
    color: 'accentText',
    Component: ExpenseChartWidget,
  },
  fuelEconomy: {
    title: 'Fuel economy',
    caption: 'Average and trend',
    icon: 'leaf',
    color: 'success',
    Component: FuelEconomyWidget,
  },
};
