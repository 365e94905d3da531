export function expectRisingProgress(fractions: number[]) {
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions[0]).toBeLessThan(1);
  expect(fractions.at(-1)).toBe(1);
}
