import fc from 'fast-check';
import { createSnapshotParser } from '../snapshotParser';

const textArbitrary = fc.string({ unit: fc.constantFrom(...'{}[]",:\\\n a⛽') });
const rowArbitrary = fc.record({ note: fc.option(textArbitrary), amount: fc.integer() });
const snapshotArbitrary = fc.record({ vehicles: fc.array(rowArbitrary), expenses: fc.array(rowArbitrary) });

function parseInChunks(text, chunkLength) {
  const parser = createSnapshotParser();
  const snapshot = {};
  for (let offset = 0; offset < text.length; offset += chunkLength) {
    for (const { tableName, rows } of parser.parseChunk(text.slice(offset, offset + chunkLength)))
      snapshot[tableName] = [...(snapshot[tableName] ?? []), ...rows];
  }
  parser.assertComplete();
  return snapshot;
}

it('gives the result of JSON.parse for any indentation and chunk length', () => {
  fc.assert(
    fc.property(
      snapshotArbitrary,
      fc.nat(2),
      fc.integer({ min: 1, max: 200 }),
      (snapshot, indentation, chunkLength) => {
        expect(parseInChunks(JSON.stringify(snapshot, null, indentation), chunkLength)).toEqual(snapshot);
      },
    ),
  );
});

it.each(['', '[]', '{"a":[]', '{"a":[{"b":1}}', '{"a":[1]}', '{"a":[{"b":{}}]}', '{"a":[{b}]}', '{"a":[]}x'])(
  'rejects %j',
  (text) => {
    expect(() => parseInChunks(text, 4)).toThrow(expect.objectContaining({ name: 'SyntaxError' }));
  },
);

it('stops buffering a row that never ends', () => {
  expect(() => parseInChunks(`{"a":[{"b":"${'x'.repeat(2_000_000)}`, 400_000)).toThrow('No row ends');
});
