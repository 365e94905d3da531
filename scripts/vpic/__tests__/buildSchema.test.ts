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

  expect(buildSchema(rows, false).models).toBe('.N3....A|CM[5678]=Accord');
});

it('keeps the precedence of overlapping keys', () => {
  const rows = [
    buildRow('model', 'A1', 'Civic'),
    buildRow('model', 'B2', 'Accord'),
    buildRow('model', 'B', 'Civic'),
  ];

  expect(buildSchema(rows, false).models).toBe('A1=Civic;B2=Accord;B=Civic');
});

it('names a make only where it differs from the schema’s', () => {
  const rows = [
    buildRow('model', 'A', 'Civic'),
    buildRow('model', 'B', 'Civic'),
    buildRow('model', 'C', 'TL', 'Acura'),
  ];

  expect(buildSchema(rows, false)).toMatchObject({ make: 'Honda', models: '[AB]=Civic;C=TL=Acura' });
});

it.each([
  ['secondaryFuel', 'Electric', 'A=hybrid;A=petrol'],
  ['secondaryFuel', 'Ethanol (E85)', 'A=petrol'],
  ['secondaryFuel', 'Compressed Natural Gas (CNG)', 'A=petrolCng;A=petrol'],
  ['secondaryFuel', 'Liquefied Petroleum Gas (propane or LPG)', 'A=petrolLpg;A=petrol'],
  ['trim', 'Titanium PHEV', 'A=pluginHybrid;A=petrol'],
  ['trim', 'Hybrid EX', 'A=hybrid;A=petrol'],
  ['trim', 'Base/Hybrid', 'A=petrol'],
  ['engineNote', '48V mild hybrid', 'A=petrol'],
])('with gasoline and the %s %p has the fuels %p', (element, value, expectedFuels) => {
  const rows = [buildRow('primaryFuel', 'A', 'Gasoline'), buildRow(element, 'A', value)];

  expect(buildSchema(rows, false).fuels).toBe(expectedFuels);
});

it.each([
  ['Compressed Natural Gas (CNG)', 'A=cng'],
  ['Liquefied Petroleum Gas (propane or LPG)', 'A=lpg'],
  ['Fuel Cell', 'A=other'],
])('with only the fuel %p has the fuels %p', (fuelName, expectedFuels) => {
  expect(buildSchema([buildRow('primaryFuel', 'A', fuelName)], false).fuels).toBe(expectedFuels);
});

it('reads electricity with gasoline as the secondary fuel as a plug-in hybrid', () => {
  const rows = [buildRow('primaryFuel', 'A', 'Electric'), buildRow('secondaryFuel', 'A', 'Gasoline')];

  expect(buildSchema(rows, false).fuels).toBe('A=pluginHybrid;A=electric');
});

it.each([
  ['the same body type', [buildRow('bodyClass', 'B', 'Coupe')], '.=sedan'],
  ['another body type', [buildRow('bodyClass', 'B', 'Minivan')], 'A=sedan;B=van'],
  ['a body class without a drawing', [buildRow('bodyClass', 'B', 'Bus')], 'A=sedan'],
  ['no body class', [], 'A=sedan'],
])('lists the bodies of a sedan and a second model with %s', (_, bodyRows, expectedBodies) => {
  const rows = [
    buildRow('model', 'A', 'Civic'),
    buildRow('model', 'B', 'Accord'),
    buildRow('bodyClass', 'A', 'Sedan/Saloon'),
    ...bodyRows,
  ];

  expect(buildSchema(rows, false).bodies).toBe(expectedBodies);
});

it('lists the filed characters of each position in the layout', () => {
  const rows = [
    buildRow('model', 'A*1', 'Civic'),
    buildRow('trim', '[BC]', 'EX'),
    buildRow('plantCountry', '*****|*S', '11'),
  ];

  expect(buildSchema(rows, true).layout).toBe('[ABC].1....S');
});

it('joins keys that differ at one position, whichever it is', () => {
  const rows = ['CM5', 'CM6', 'CN5', 'CN6', 'CP3'].map((keys) => buildRow('model', keys, 'Accord'));

  expect(buildSchema(rows, false).models).toBe('CP3|C[MN][56]=Accord');
});

it('omits heavy vehicles', () => {
  expect(buildSchema([buildRow('model', 'A', 'L9000'), buildRow('weightClass', 'A', '9')], false)).toBeNull();
});

it('rejects a name that contains a separator', () => {
  expect(() => buildSchema([buildRow('model', 'A', 'E=MC2')], false)).toThrow('contains a separator');
});
