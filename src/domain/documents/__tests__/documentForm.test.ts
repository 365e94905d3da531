import { createDocumentSchema, suggestTitle } from '../documentForm';

const PHOTO = {
  id: 'a1',
  filePath: 'photos/a1.jpg',
  mediaType: 'photo',
  pageCount: 1,
  createdAt: '',
  isDraft: true,
};
const VALID_FIELDS = {
  attachments: [PHOTO],
  type: 'insurance',
  title: 'Policy',
  expiryDate: null,
  isForAllVehicles: false,
};

it.each([
  [{ attachments: [] }, 'Add a photo or a PDF of the document.'],
  [{ type: null }, 'Choose a type.'],
  [{ title: '  ' }, 'Enter a title.'],
  [{ title: 'x'.repeat(81) }, 'Use at most 80 characters.'],
])('rejects a new document with %j', (overrides, message) => {
  const result = createDocumentSchema('v1').safeParse({ ...VALID_FIELDS, ...overrides });

  expect(result.error?.issues).toMatchObject([{ path: Object.keys(overrides), message }]);
});

it.each([
  [false, 'v1'],
  [true, null],
])('converts isForAllVehicles %s to the vehicleId %s', (isForAllVehicles, vehicleId) => {
  expect(createDocumentSchema('v1').parse({ ...VALID_FIELDS, isForAllVehicles })).toMatchObject({
    vehicleId,
  });
});

it.each([
  ['fills a blank title', { title: ' ', type: null }, 'insurance', 'Insurance'],
  ['replaces a suggested title', { title: 'Insurance', type: 'insurance' }, 'license', 'License'],
  ['keeps a typed title', { title: 'Green card', type: 'insurance' }, 'license', 'Green card'],
  ['suggests nothing for Other', { title: 'Insurance', type: 'insurance' }, 'other', ''],
] as const)('a change of type %s', (_description, fields, nextType, expectedTitle) => {
  expect(suggestTitle(fields, nextType)).toBe(expectedTitle);
});
