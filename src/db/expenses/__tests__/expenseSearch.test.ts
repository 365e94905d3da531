import fc from 'fast-check';
import { createTestServices, seedExpense, seedRecord, seedVehicle } from '../../../../testing/seeds';
import { FIRST_PAGE } from '../../paging';
import { selectValue } from '../../rows';
import { createSearchCondition } from '../../searchPattern';
import { listExpenseEntries } from '../expenseQueries';

let services;
let vehicle;

beforeEach(async () => {
  services = await createTestServices();
  vehicle = await seedVehicle(services);
  await seedExpense(services, vehicle, { category: 'tax', note: 'Unrelated' });
});

function searchEntries(searchText) {
  return services.database.read((sql) => listExpenseEntries(sql, { searchText }, FIRST_PAGE));
}

it.each([
  ['Ölwechsel', 'öLW'],
  ['Ölwechsel', 'olwechsel'],
  ['Peage A7', 'péage'],
  ['Péage A7'.normalize('NFD'), 'peage'],
  ['Péage A7', 'péage'.normalize('NFD')],
  ['Łódź', 'lodz'],
  ['Đổ xăng', 'do xang'],
  ['İSTANBUL yıkama', 'istanbul yikama'],
  ['Hauptstraße', 'strasse'],
  ['Hauptstrasse', 'straße'],
  ['ΚΙΝΗΤΉΡΑΣ', 'κινητηρας'],
  ['Мойка', 'МОЙКА'],
  ['ガソリン', 'ガソ'],
  ['주차 요금', '요금'],
  ['Joe’s Garage', "joe's"],
  ['Oil and filter', 'filter  oil'],
  ['Oil and filter', 'filter, oil'],
])('finds the note %s by %s', async (note, searchText) => {
  await seedExpense(services, vehicle, { note });

  expect(await searchEntries(searchText)).toMatchObject([{ description: note }]);
});

it('requires every word', async () => {
  await seedExpense(services, vehicle, { note: 'Oil' });

  expect(await searchEntries('oil filter')).toEqual([]);
});

it.each(['%', '_', '*', '?', '[', ']', '[a-z]', '^', "'", '\\'])(
  'searches for %s literally',
  async (text) => {
    await seedExpense(services, vehicle, { note: `x${text}y` });

    expect(await searchEntries(text)).toMatchObject([{ description: `x${text}y` }]);
  },
);

it.each([
  ['lease', { category: 'loan' }],
  ['airport parking', { category: 'parking', note: 'Airport' }],
  ['gasoline', { energyType: 'petrol' }],
  ['charging', { energyType: 'electricity' }],
])('matches %s to %j', async (searchText, details) => {
  await seedExpense(services, vehicle, details);

  expect(await searchEntries(searchText)).toMatchObject([{ expense: details }]);
});

it.each(['muller', 'wiper', 'warranty', 'wiper service müller brake'])(
  'finds a service record by %s',
  async (searchText) => {
    await seedRecord(services, vehicle, {
      jobs: ['Brake fluid', 'Wiper blades'].map((title) => ({ title, reminderId: null })),
      workshop: 'Autohaus Müller',
      notes: 'Under warranty',
      cost: { amountHundredths: 9000, currency: 'EUR' },
    });

    expect(await searchEntries(searchText)).toMatchObject([{ workshop: 'Autohaus Müller' }]);
  },
);

it('totals only the matching expenses of a month', async () => {
  await seedExpense(services, vehicle, { note: 'Ferry', amountHundredths: 700 });

  expect(await searchEntries('ferry')).toMatchObject([{ monthTotals: [{ amountHundredths: 700 }] }]);
});

it('finds any Latin, Greek or Cyrillic text by itself', async () => {
  const character = fc
    .oneof(fc.integer({ min: 0x20, max: 0x24f }), fc.integer({ min: 0x386, max: 0x4ff }))
    .map((codePoint) => String.fromCodePoint(codePoint));
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: character, maxLength: 80, size: 'max' }), async (text) => {
      const { condition, parameters } = createSearchCondition('note', text);

      const result = await services.database.read((sql) =>
        selectValue(sql, `SELECT ${condition} FROM (SELECT ? AS note)`, [...parameters, text]),
      );

      expect(result).toBe(1);
    }),
  );
});
