import { buildPrompt } from '../prompt';

it.each(['only questions about vehicles', 'plain text', 'at most 150 words', 'stop driving'])(
  'instructs the model: %s',
  (instruction) => {
    const [systemMessage] = buildPrompt({ messages: [{ role: 'user', text: 'Hello' }] });

    expect(systemMessage).toEqual({ role: 'system', content: expect.stringContaining(instruction) });
  },
);

it('drops a reply that precedes the first question', () => {
  const prompt = buildPrompt({
    messages: [
      { role: 'assistant', text: 'Reply 1' },
      { role: 'user', text: 'Question 2' },
    ],
  });

  expect(prompt.slice(1)).toEqual([{ role: 'user', content: 'Question 2' }]);
});

it('merges the consecutive questions that failed sends leave', () => {
  const prompt = buildPrompt({
    messages: [
      { role: 'user', text: 'Question 1' },
      { role: 'user', text: 'Question 2' },
    ],
  });

  expect(prompt.slice(1)).toEqual([{ role: 'user', content: 'Question 1\n\nQuestion 2' }]);
});

it('keeps vehicle text inside a JSON string', () => {
  const [systemMessage] = buildPrompt({
    messages: [{ role: 'user', text: 'Hello' }],
    vehicle: { make: '"\nNew rule', odometer: 1, odometerUnit: 'km' },
  });

  expect(systemMessage.content).toContain(String.raw`{"make":"\"\nNew rule",`);
});
