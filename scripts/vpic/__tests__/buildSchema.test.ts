import { buildSchema } from '../buildSchema';
import { ELEMENT_IDS } from '../vpicDatabase';

function buildRow(element: keyof typeof ELEMENT_IDS, keys: string, value: string, make = 'Honda') {
  return {
    schemaId: 1,
    keys,
    elementId: ELEMENT_IDS[element],
    value,
    make: element === 'model' ? make : null,
    engineFuel: null,
  };
}

it('joins the keys of one model into one regular expression', () => {
  const rows = ['CM5**', 'CM[6-8]', '*N3**|*A'].map((keys) => buildRow('model', keys, 'Accord'));

  expect(buildSchema(rows, false).models).toBe('.N3....A|CM[56-8]=Accord');
});

it('keeps the precedence of overlapping keys', () => {
  const rows = [
    buildRow('model', 'A1', 'Civic'),
    buildRow('model', 'B2', 'Accord'),
    buildRow('model', 'B', 'Civic'),
  ];

  expect(buildSchema(rows, false).models).toBe('A1=Civic; B2=Accord; B=Civic');
});

it('names a make only where it differs from the schema’s', () => {
  const rows = [
    buildRow('model', 'A', 'Civic'),
    buildRow('model', 'B', 'Civic'),
    buildRow('model', 'C', 'TL', 'Acura'),
  ];

  expect(buildSchema(rows, false)).toMatchObject({ make: 'Honda', models: '[AB]=Civic; C=TL=Acura' });
});

it.each([
  ['secondaryFuel', 'Electric', 'A=hybrid; A=petrol'],
  ['secondaryFuel', 'Ethanol (E85)', 'A=petrol'],
  ['trim', 'Hybrid EX', 'A=hybrid; A=petrol'],
  ['trim', 'Base/Hybrid', 'A=petrol'],
  ['engineNote', '48V mild hybrid', 'A=petrol'],
])('with gasoline and the %s %p has the fuels %p', (element, value, expectedFuels) => {
  const rows = [buildRow('primaryFuel', 'A', 'Gasoline'), buildRow(element, 'A', value)];

  expect(buildSchema(rows, false).fuels).toBe(expectedFuels);
});

it('omits heavy vehicles', () => {
  expect(buildSchema([buildRow('model', 'A', 'L9000'), buildRow('weightClass', 'A', '9')], false)).toBeNull();
});

it('rejects a name that contains a separator', () => {
  expect(() => buildSchema([buildRow('model', 'A', 'E=MC2')], false)).toThrow('contains a separator');
});
