import { extractReply } from '../extractReply';

function extractFromContent(content: unknown) {
  return extractReply({ choices: [{ message: { content } }] });
}

it.each([
  [
    'joins text parts',
    [
      { type: 'text', text: 'Use ' },
      { type: 'text', text: '0W-20.' },
    ],
  ],
  [
    'skips a part that is not text',
    [
      { type: 'thinking', thinking: [{ type: 'text', text: 'A Civic.' }] },
      { type: 'text', text: 'Use 0W-20.' },
    ],
  ],
  ['drops leading reasoning', '\n<think>\nA Civic.\n</think>\n\nUse 0W-20.'],
  ['drops leading reasoning in a part', [{ type: 'text', text: '<think>A Civic.</think>Use 0W-20.' }]],
])('%s', (_, content) => {
  expect(extractFromContent(content)).toBe('Use 0W-20.');
});

it('keeps a think tag that does not start the reply', () => {
  expect(extractFromContent('The tag <think>a</think> is markup.')).toBe(
    'The tag <think>a</think> is markup.',
  );
});

it.each([
  ['no parts', []],
  ['only reasoning', '<think>A Civic.</think>'],
  ['reasoning that the token limit cut', '<think>A Civic needs'],
])('reports an empty reply for %s', (_, content) => {
  expect(() => extractFromContent(content)).toThrow('The model returned no text');
});

it('reports a refusal part as a refusal', () => {
  expect(() => extractFromContent([{ type: 'refusal', refusal: 'No.' }])).toThrow('The model refused');
});
