import { listFactSuggestions } from '../vehicleFacts';
import { createFactsFields, vehicleFactsSchema } from '../vehicleFactsForm';

it('lists the stored facts before the unused suggestions', () => {
  const suggestions = listFactSuggestions({ bodyType: 'motorcycle', fuelType: 'electric' });
  const facts = [
    { label: 'Chain', value: '520' },
    { label: 'Policy number', value: 'A-1' },
  ];

  expect(createFactsFields(facts, suggestions).rows.map(({ label }) => label)).toEqual([
    'Chain',
    'Policy number',
    'Tire pressure',
    'Roadside phone',
  ]);
});

it('trims the facts and omits blank rows', () => {
  const rows = [
    { label: 'Engine oil', value: ' ', isSuggested: true },
    { label: ' Chain ', value: ' 520 ', isSuggested: false },
    { label: '', value: '', isSuggested: false },
  ];

  expect(vehicleFactsSchema.parse({ rows }).facts).toEqual([{ label: 'Chain', value: '520' }]);
});

it.each([
  ['', '520', 'label', 'Enter a name.'],
  ['Chain', '', 'value', 'Enter a value, or remove this detail.'],
  ['Chain', 'x'.repeat(201), 'value', 'Use at most 200 characters.'],
])('rejects custom row %#', (label, value, fieldName, message) => {
  const { error } = vehicleFactsSchema.safeParse({ rows: [{ label, value, isSuggested: false }] });

  expect(error?.issues).toMatchObject([{ path: ['rows', 0, fieldName], message }]);
});
