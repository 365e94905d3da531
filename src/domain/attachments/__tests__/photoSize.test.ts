import { findReducedSize } from '../photoSize';

it.each([
  ['a 12-megapixel photo', { width: 3024, height: 4032 }, { width: 2121, height: 2828 }],
  ['a 48-megapixel photo', { width: 8064, height: 6048 }, { width: 2828, height: 2121 }],
  ['a long screenshot', { width: 1080, height: 8000 }, { width: 900, height: 6666 }],
])('reduces %s to 6 megapixels', (_description, size, expectedSize) => {
  expect(findReducedSize(size)).toEqual(expectedSize);
});

it.each([
  { width: 640, height: 480 },
  { width: 3000, height: 2000 },
])('keeps the size %j', (size) => {
  expect(findReducedSize(size)).toBeNull();
});
