import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { parseConfig } from '../config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgresql://database.example/dashkeep',
  MODEL_BASE_URL: 'https://model.example/v1',
  MODEL_API_KEY: 'key-1',
  MODEL_NAME: 'model-1',
  CLIENT_HASH_KEY: 'k'.repeat(32),
};

it.each(Object.keys(REQUIRED_SETTINGS))('has no default for %s', (name) => {
  expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: ' ' })).toThrow(`${name}: Required`);
});

it.each([
  ['DATABASE_URL', 'mysql://user:secret@database.example'],
  ['MODEL_BASE_URL', 'model.example/v1'],
  ['CLIENT_HASH_KEY', 'secret'],
  ['CLIENT_REQUESTS_PER_MINUTE', '-5'],
  ['GLOBAL_REQUESTS_PER_DAY', '5,000'],
  ['MODEL_TOKEN_LIMIT_PARAMETER', 'messages'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['REQUEST_DEADLINE_MS', '20000'],
])('names %s, without its value, when it is %s', (name, value) => {
  const parseInvalidConfig = () => parseConfig({ ...REQUIRED_SETTINGS, [name]: value });

  expect(parseInvalidConfig).toThrow(name);
  expect(parseInvalidConfig).not.toThrow(value);
});

it('has the defaults that .env.example shows', () => {
  const exampleSettings = parseEnv(readFileSync(path.join(__dirname, '../../.env.example'), 'utf8'));

  expect(parseConfig({ ...exampleSettings, ...REQUIRED_SETTINGS })).toEqual(parseConfig(REQUIRED_SETTINGS));
});
