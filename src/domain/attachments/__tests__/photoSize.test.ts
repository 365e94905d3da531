import { getMaxEdgeLength } from '../photoSize';

it.each([
  ['a landscape photo', { width: 4032, height: 3024 }, 2828],
  ['a portrait photo', { width: 3024, height: 4032 }, 2828],
  ['a thumbnail of that photo', { width: 192, height: 256 }, 2828],
  ['a long receipt', { width: 2000, height: 12000 }, 6000],
])('limits the aspect ratio of %s to 6 megapixels', (_, size, expectedLength) => {
  expect(getMaxEdgeLength(size)).toBe(expectedLength);
});
