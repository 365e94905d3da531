import { redactVins } from '../redactVins';

const VIN = '1HGCM82633A004352';

it.each([
  VIN,
  '1hgcm82633a004352',
  '1HG CM826 3 3A 004352',
  '1hg-cm826-33a-004352',
  '1 H G C M 8 2 6 3 3 A 0 0 4 3 5 2',
  '1HGCM826\n33A004352',
  '１ＨＧＣＭ８２６３３Ａ００４３５２',
  '1HGCM82633AOO4352',
  'WVW ZZZ 1JZ XW 000001',
  'wauzzz 8k9ba 123456',
  '1c3b cbeb 3dn6 91088',
])('redacts %j although it is not stored', (typedVin) => {
  expect(redactVins(`It is ${typedVin}, which oil?`, [])).toBe('It is [VIN], which oil?');
});

it.each(['1HG.CM826/33A, 004352', '1hg cm826 33a oo4352', 'IHG_CM826_33A_004352'])(
  'redacts a stored VIN that is typed as %j',
  (typedVin) => {
    expect(redactVins(`It is ${typedVin}, which oil?`, [VIN])).toBe('It is [VIN], which oil?');
  },
);

it('redacts a spaced VIN that a distance unit follows', () => {
  expect(redactVins('WBA 3A5C5 1CF 256651 km 40000', [])).toBe('[VIN] km 40000');
});

describe.each<[string, (index: number) => string]>([
  ['one character missing', (index) => VIN.slice(0, index) + VIN.slice(index + 1)],
  ['one wrong character', (index) => `${VIN.slice(0, index)}X${VIN.slice(index + 1)}`],
  ['one added character', (index) => `${VIN.slice(0, index + 1)}X${VIN.slice(index + 1)}`],
  [
    'two characters swapped',
    (index) => VIN.slice(0, index) + VIN.charAt(index + 1) + VIN[index] + VIN.slice(index + 2),
  ],
])('a stored VIN with %s at any index', (_, mistypeVin) => {
  const typedVins = [...VIN]
    .map((_, index) => mistypeVin(index))
    .filter((typedVin) => !typedVin.includes(VIN));

  it('is redacted as one word', () => {
    for (const typedVin of typedVins) {
      expect(redactVins(`It is ${typedVin}, at 90000`, [VIN])).toBe('It is [VIN], at 90000');
    }
  });

  it('is redacted in lowercase groups', () => {
    for (const typedVin of typedVins) {
      const groups = typedVin.toLowerCase().match(/.{1,5}/g)!;
      expect(redactVins(`Chassis ${groups.join(' ')}, which oil?`, [VIN])).toBe('Chassis [VIN], which oil?');
    }
  });
});

it('redacts every occurrence', () => {
  expect(redactVins(`${VIN} or WVW ZZZ 1JZ XW 000001 or ${VIN}`, [VIN])).toBe('[VIN] or [VIN] or [VIN]');
});

it('redacts a VIN in text that has no spaces', () => {
  expect(redactVins(`車台番号は${VIN}です`, [])).toBe('車台番号は[VIN]です');
});

it.each([
  'Lexus RX450h 150000 service?',
  'Lexus CT200h 130000 service?',
  'CHRYSLER 300 210000 km',
  'My C220d W205 at 120000 what service is due',
  '走行距離は１２０００ｋｍです',
  '2019 BMW X5 145000 km',
  'Mazda 3 2019 at 45000',
  'JEEP WRANGLER 45000 km',
  'VOLKSWAGEN PASSAT 45000',
  'The belt was changed at 45000',
  'My Tesla has 3 123456',
  'FORD F-150 1991, 2.0 L, 150000',
  'Codes P0301 P0420 at 45000',
  'Are 205/55 R16 91V tires right for it?',
  'Part 90915-YZZD4 or 11427566327?',
  'What is a Doppelkupplungsgetriebe?',
  'Add ½ L to a 1598 cm³ engine',
])('leaves %j unchanged', (text) => {
  expect(redactVins(text, [VIN])).toBe(text);
});
