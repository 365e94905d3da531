import { arrangeWidgetRows, completeWidgetLayout } from '../widgets';

const RELEASE_1_LAYOUT = [
  'monthExpenses',
  'documents',
  'nextReminder',
  'drivingMode',
  'odometer',
  'fuelEconomy',
  'checklist',
  'expenseChart',
].map((type) => ({ type, isVisible: type !== 'odometer' }));

it('hides Fuel economy and Good to know by default', () => {
  const hiddenWidgets = completeWidgetLayout([]).filter(({ isVisible }) => !isVisible);

  expect(hiddenWidgets.map(({ type }) => type)).toEqual(['fuelEconomy', 'vehicleFacts']);
});

it.each([
  ['the default layout', []],
  ['a layout that was saved without it', RELEASE_1_LAYOUT],
])('starts %s with the Vehicle widget', (_name, storedWidgets) => {
  expect(completeWidgetLayout(storedWidgets)[0]).toEqual({ type: 'vehicle', isVisible: true });
});

it('keeps the order and visibility of a saved layout', () => {
  const widgets = completeWidgetLayout(RELEASE_1_LAYOUT);

  expect(widgets.filter((widget) => RELEASE_1_LAYOUT.includes(widget))).toEqual(RELEASE_1_LAYOUT);
});

it('ignores an unknown stored type', () => {
  expect(completeWidgetLayout([{ type: 'weather', isVisible: true }])).toEqual(completeWidgetLayout([]));
});

it('pairs adjacent half-width widgets', () => {
  expect(arrangeWidgetRows(['odometer', 'drivingMode', 'documents'])).toEqual([
    ['odometer', 'drivingMode'],
    ['documents'],
  ]);
});

it('gives a half-width widget with no neighbor its own row', () => {
  expect(arrangeWidgetRows(['odometer', 'nextReminder', 'documents'])).toEqual([
    ['odometer'],
    ['nextReminder'],
    ['documents'],
  ]);
});
