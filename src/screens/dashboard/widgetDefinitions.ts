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
import { SoundWidget } from './widgets/SoundWidget';
import { VehicleFactsWidget } from './widgets/VehicleFactsWidget';
import { VehicleWidget } from './widgets/VehicleWidget';
import type { WidgetProps } from './widgets/widgetProps';

interface WidgetDefinition extends IconAppearance {
  title: string;
  caption: string;
  /** A function, so that the module of a hidden widget is never evaluated. */
  getComponent: () => ComponentType<WidgetProps>;
}

export const WIDGET_DEFINITIONS: Record<WidgetType, WidgetDefinition> = {
  vehicle: {
    title: 'Vehicle',
    caption: 'Its picture and plate',
    icon: 'car-side',
    color: 'accentText',
    getComponent: () => VehicleWidget,
  },
  nextReminder: {
    title: 'Next reminder',
    caption: 'What is due first',
    icon: 'bell',
    color: 'warning',
    getComponent: () => NextReminderWidget,
  },
  monthExpenses: {
    title: 'Month expenses',
    caption: 'Spent so far this month',
    icon: 'wallet',
    color: 'accentText',
    getComponent: () => MonthExpensesWidget,
  },
  odometer: {
    title: 'Odometer',
    caption: 'Latest reading',
    icon: 'road',
    color: 'textMuted',
    getComponent: () => OdometerWidget,
  },
  drivingMode: {
    title: 'Driving Mode',
    caption: 'One tap to start',
    icon: 'car',
    color: 'info',
    getComponent: () => DrivingModeWidget,
  },
  sound: {
    title: 'Connection sound',
    caption: 'What plays in the car',
    icon: 'volume-up',
    color: 'insurance',
    getComponent: () => SoundWidget,
  },
  checklist: {
    title: 'Checklist',
    caption: 'Pre-trip check',
    icon: 'clipboard-check',
    color: 'success',
    getComponent: () => ChecklistWidget,
  },
  documents: {
    title: 'Documents',
    caption: 'Count and next expiry',
    icon: 'folder',
    color: 'info',
    getComponent: () => DocumentsWidget,
  },
  expenseChart: {
    title: 'Expense chart',
    caption: 'Last 6 months',
    icon: 'chart-bar',
    color: 'accentText',
    getComponent: () => ExpenseChartWidget,
  },
  fuelEconomy: {
    title: 'Fuel economy',
    caption: 'Average and trend',
    icon: 'leaf',
    color: 'success',
    getComponent: () => FuelEconomyWidget,
  },
  vehicleFacts: {
    title: 'Good to know',
    caption: 'Oil, tire pressure and more',
    icon: 'lightbulb',
    color: 'warning',
    getComponent: () => VehicleFactsWidget,
  },
};
