import { appendMissingWidgets, arrangeWidgetRows } from '../widgets';

function arrangeTypes(types) {
  return arrangeWidgetRows(types.map((type) => ({ type, isVisible: true })));
}

it('hides only Fuel economy by default', () => {
  expect(appendMissingWidgets([]).filter(({ isVisible }) => !isVisible)).toEqual([
    { type: 'fuelEconomy', isVisible: false },
  ]);
});

it('pairs adjacent half-width widgets', () => {
  expect(arrangeTypes(['odometer', 'checklist', 'documents'])).toEqual([
    ['odometer', 'checklist'],
    ['documents'],
  ]);
});

it('gives a half-width widget with no neighbor its own row', () => {
  expect(arrangeTypes(['odometer', 'drivingMode', 'documents'])).toEqual([
    ['odometer'],
    ['drivingMode'],
    ['documents'],
  ]);
});
