/** In the default order. */
export const WIDGET_TYPES = [
  'vehicle',
  'nextReminder',
  'monthExpenses',
  'odometer',
  'drivingMode',
  'sound',
  'checklist',
  'documents',
  'expenseChart',
  'fuelEconomy',
  'vehicleFacts',
] as const;
export type WidgetType = (typeof WIDGET_TYPES)[number];

const HALF_WIDTH_TYPES: WidgetType[] = [
  'monthExpenses',
  'odometer',
  'drivingMode',
  'sound',
  'checklist',
  'documents',
];
const HIDDEN_BY_DEFAULT_TYPES: WidgetType[] = ['fuelEconomy', 'vehicleFacts'];

export interface Widget {
  type: WidgetType;
  isVisible: boolean;
}

/** A stored layout can come from another version of the app, with other types. */
export type StoredWidget = Omit<Widget, 'type'> & { type: string };

function isKnownWidget(widget: StoredWidget): widget is Widget {
  return WIDGET_TYPES.some((type) => type === widget.type);
}

/**
 * Returns one widget of each known type, in the order of `storedWidgets`. A missing type is inserted after the type
 * that precedes it in the default order.
 */
export function completeWidgetLayout(storedWidgets: StoredWidget[]): Widget[] {
  const widgets = storedWidgets.filter(isKnownWidget);
  for (const [defaultIndex, type] of WIDGET_TYPES.entries()) {
    if (widgets.some((widget) => widget.type === type)) continue;
    const precedingIndex = widgets.findIndex((widget) => widget.type === WIDGET_TYPES[defaultIndex - 1]);
    widgets.splice(precedingIndex + 1, 0, { type, isVisible: !HIDDEN_BY_DEFAULT_TYPES.includes(type) });
  }
  return widgets;
}

/** Groups `types` into rows. Two adjacent half-width widgets share one. */
export function arrangeWidgetRows(types: WidgetType[]): WidgetType[][] {
  const rows: WidgetType[][] = [];
  for (const type of types) {
    const lastRow = rows.at(-1);
    const canShareRow =
      lastRow?.length === 1 && [...lastRow, type].every((rowType) => HALF_WIDTH_TYPES.includes(rowType));
    if (canShareRow) lastRow.push(type);
    else rows.push([type]);
  }
  return rows;
}
