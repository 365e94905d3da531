import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { createTestSchema, REPORT, startTestServer } from './serverFixture';

it('stores the answer, the reason and the time, and nothing about the client', async () => {
  const server = await startTestServer();

  await server.postReport();

  expect(await server.runQuery('SELECT * FROM reports')).toEqual([
    { ...REPORT, id: '1', created_at: expect.anything() },
  ]);
});

it('confirms a report', async () => {
  const server = await startTestServer();

  expect(await server.postReport()).toMatchObject({ status: 200, body: { status: 'received' } });
});

it('passes a reported answer to neither the log nor the provider', async () => {
  const server = await startTestServer();

  await server.postReport();

  expect(server.logLines).toEqual([expect.not.stringContaining(REPORT.answer)]);
  expect(server.provider.requests).toEqual([]);
});

it.each([
  ['SQL as text', "'); DROP TABLE reports; --", "'); DROP TABLE reports; --"],
  ['8,000 characters', '🚗'.repeat(8000), '🚗'.repeat(8000)],
  ['line breaks, and no other control character', 'a\n\u0000\u001B', 'a\n\uFFFD\uFFFD'],
])('stores %s', async (_, answer, expectedAnswer) => {
  const server = await startTestServer();

  await server.postReport({ ...REPORT, answer });

  expect(await server.runQuery('SELECT answer FROM reports')).toEqual([{ answer: expectedAnswer }]);
});

it.each([
  ['a blank answer', { answer: ' ' }, 'answer'],
  ['8,001 characters', { answer: 'a'.repeat(8001) }, 'answer'],
  ['an unknown reason', { reason: 'boring' }, 'reason'],
  ['an unknown field', { question: 'Which oil?' }, 'question'],
])('rejects %s and names the field', async (_, changes, field) => {
  const server = await startTestServer();

  const response = await server.postReport({ ...REPORT, ...changes });

  expect(response).toMatchObject({ status: 400, body: { error: { code: 'invalid_request', field } } });
});

it('rejects a body over 256 KiB', async () => {
  const server = await startTestServer();

  expect((await server.postReport(' '.repeat(256 * 1024 + 1))).status).toBe(413);
});

describe.each([
  ['CLIENT_REQUESTS_PER_MINUTE', 'rate_limited'],
  ['CLIENT_REQUESTS_PER_DAY', 'daily_limit_reached'],
  ['GLOBAL_REQUESTS_PER_DAY', 'quota_exhausted'],
])('%s', (setting, code) => {
  it('rejects the report after the limit', async () => {
    const server = await startTestServer({ [setting]: '1' });
    await server.postReport();

    expect(await server.postReport()).toMatchObject({ status: 429, body: { error: { code } } });
    expect(await server.runQuery('SELECT id FROM reports')).toHaveLength(1);
  });

  it('counts reports separately from questions', async () => {
    const server = await startTestServer({ [setting]: '1' });
    await server.postChat();

    expect((await server.postReport()).status).toBe(200);
  });
});

it('deletes a report after 30 days', async () => {
  const schema = await createTestSchema();
  const server = await startTestServer({}, schema);
  await server.runQuery(`
    INSERT INTO reports (reason, answer, created_at)
    VALUES ('other', 'Expired', now() - interval '30 days'), ('other', 'Kept', now() - interval '29 days 23 hours')
  `);

  await startTestServer({}, schema);

  expect(await server.runQuery('SELECT answer FROM reports')).toEqual([{ answer: 'Kept' }]);
});

describe('the reports command', () => {
  function runReportsCommand(databaseUrl: string) {
    return promisify(execFile)('npm', ['run', '--silent', 'reports'], {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, DATABASE_URL: databaseUrl },
    });
  }

  it('prints one line of JSON for each report, the oldest first', async () => {
    const schema = await createTestSchema();
    const server = await startTestServer({}, schema);
    const reports = [REPORT, { answer: 'First line\nSecond line', reason: 'other' }];
    for (const report of reports) await server.postReport(report);

    const { stdout } = await runReportsCommand(schema.databaseUrl);

    const lines = stdout.trim().split('\n');
    expect(lines.map((line) => JSON.parse(line))).toEqual(
      reports.map((report) => ({ ...report, createdAt: expect.any(String) })),
    );
  });

  it('fails and names DATABASE_URL when it is missing', async () => {
    await expect(runReportsCommand('')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('DATABASE_URL: Required'),
    });
  });
});
