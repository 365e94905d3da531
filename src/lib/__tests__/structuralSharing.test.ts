import fc from 'fast-check';
import { reuseUnchangedValues } from '../structuralSharing';

// Few distinct keys and values make partly equal pairs and duplicate ids frequent.
const jsonText = fc
  .anything({
    key: fc.constantFrom('id', 'rows', 'total'),
    values: [fc.constantFrom('first', 'second', 0, 1, null)],
    maxDepth: 3,
  })
  .map((value) => JSON.stringify(value));

it('returns the content and the key order of next', () => {
  fc.assert(
    fc.property(jsonText, jsonText, (previousText, nextText) => {
      const result = reuseUnchangedValues(JSON.parse(previousText), JSON.parse(nextText));

      expect(JSON.stringify(result)).toBe(nextText);
    }),
    { numRuns: 1000 },
  );
});

it('returns previous when next is a copy of it', () => {
  fc.assert(
    fc.property(jsonText, (text) => {
      const previous = JSON.parse(text);

      expect(reuseUnchangedValues(previous, JSON.parse(text))).toBe(previous);
    }),
  );
});

it('reuses an unchanged property of a changed object', () => {
  const previous = { rows: [{ amount: 1 }], total: 1 };

  const result = reuseUnchangedValues(previous, { rows: [{ amount: 1 }], total: 2 });

  expect(result.rows).toBe(previous.rows);
});

it('reuses a row whose index an inserted row shifted', () => {
  const previous = [{ id: 'older' }];

  const result = reuseUnchangedValues(previous, [{ id: 'newer' }, { id: 'older' }]);

  expect(result[1]).toBe(previous[0]);
});

it('reuses a row without an id at the same index', () => {
  const previous = [{ total: 1 }, { total: 2 }];

  const result = reuseUnchangedValues(previous, [{ total: 1 }, { total: 3 }]);

  expect(result[0]).toBe(previous[0]);
});

it.each([
  ['Map', new Map([['key', 1]]), new Map([['key', 2]])],
  ['Date', new Date(1), new Date(2)],
])('returns the next %s', (_className, previous, next) => {
  expect(reuseUnchangedValues(previous, next)).toBe(next);
});
