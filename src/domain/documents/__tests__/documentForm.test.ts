import { createDocumentSchema, suggestTitle } from '../documentForm';

const VALID_FIELDS = { photoUri: 'file:///photo.jpg', type: 'insurance', title: 'Policy', expiryDate: null };

it.each([
  [{ photoUri: null }, 'Add a photo of the document.'],
  [{ type: null }, 'Choose a type.'],
  [{ title: '  ' }, 'Enter a title.'],
  [{ title: 'x'.repeat(81) }, 'Use at most 80 characters.'],
])('rejects a new document with %j', (overrides, message) => {
  const result = createDocumentSchema({ isPhotoRequired: true }).safeParse({ ...VALID_FIELDS, ...overrides });

  expect(result.error?.issues).toMatchObject([{ path: Object.keys(overrides), message }]);
});

it('accepts an edit without a new photo', () => {
  const fields = { ...VALID_FIELDS, photoUri: null };

  expect(createDocumentSchema({ isPhotoRequired: false }).parse(fields)).toEqual(fields);
});

it.each([
  ['fills a blank title', { title: ' ', type: null }, 'insurance', 'Insurance'],
  ['replaces a suggested title', { title: 'Insurance', type: 'insurance' }, 'license', 'License'],
  ['keeps a typed title', { title: 'Green card', type: 'insurance' }, 'license', 'Green card'],
  ['suggests nothing for Other', { title: 'Insurance', type: 'insurance' }, 'other', ''],
] as const)('a change of type %s', (_description, fields, nextType, expectedTitle) => {
  expect(suggestTitle(fields, nextType)).toBe(expectedTitle);
});
