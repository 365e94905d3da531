/** In the default order. */
const WIDGET_TYPES = [
  'nextReminder',
  'monthExpenses',
  'odometer',
  'drivingMode',
  'checklist',
  'documents',
  'expenseChart',
  'fuelEconomy',
] as const;
export type WidgetType = (typeof WIDGET_TYPES)[number];

const HALF_WIDTH_TYPES: WidgetType[] = ['monthExpenses', 'odometer', 'checklist', 'documents'];

export interface Widget {
  type: WidgetType;
  isVisible: boolean;
}

/** Appends each type that `storedWidgets` lacks, with its default visibility. */
export function appendMissingWidgets(storedWidgets: Widget[]): Widget[] {
  const missingTypes = WIDGET_TYPES.filter((type) => !storedWidgets.some((widget) => widget.type === type));
  return [...storedWidgets, ...missingTypes.map((type) => ({ type, isVisible: type !== 'fuelEconomy' }))];
}

/** Groups the visible widgets into rows. Two adjacent half-width widgets share one. */
export function arrangeWidgetRows(widgets: Widget[]): WidgetType[][] {
  const rows: WidgetType[][] = [];
  for (const { type } of widgets.filter(({ isVisible }) => isVisible)) {
    const lastRow = rows.at(-1);
    const canShareRow =
      lastRow?.length === 1 && [...lastRow, type].every((rowType) => HALF_WIDTH_TYPES.includes(rowType));
    if (canShareRow) lastRow.push(type);
    else rows.push([type]);
  }
  return rows;
}
