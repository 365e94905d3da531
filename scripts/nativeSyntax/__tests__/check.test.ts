import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const sourceDirectory = mkdtempSync(path.join(tmpdir(), 'dashkeep-syntax-'));

afterAll(() => rmSync(sourceDirectory, { recursive: true }));

function checkSource(fileName, source) {
  const filePath = path.join(sourceDirectory, fileName);
  writeFileSync(filePath, `${source}\n`);
  return spawnSync('npm', ['run', '--silent', 'check:native', '--', filePath], { encoding: 'utf8' });
}

it.each([
  ['Valid.swift', 'func run() { print(1) }'],
  ['Valid.kt', 'fun run() { print(1) }'],
])('accepts %s', (fileName, source) => {
  expect(checkSource(fileName, source)).toMatchObject({ status: 0, stdout: '' });
});

it.each([
  ['MissingParenthesis.swift', 'func run() { print(1 }'],
  ['MissingParenthesis.kt', 'fun run() { print(1 }'],
  ['ExtraBrace.swift', 'func run() { print(1) } }'],
  ['ExtraBrace.kt', 'fun run() { print(1) } }'],
])('rejects %s', (fileName, source) => {
  expect(checkSource(fileName, source)).toMatchObject({
    status: 1,
    stdout: expect.stringContaining(fileName),
  });
});
