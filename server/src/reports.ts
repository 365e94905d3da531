import { REPORT_RETENTION_DAYS, type AnswerReport } from '../../src/domain/chat/chatApi';
import type { Database } from './database';

// Every control character except white space. PostgreSQL rejects NUL, and a terminal executes escape sequences.
const CONTROL_CHARACTERS = /(?!\s)\p{Control}/gu;

interface StoredReport extends AnswerReport {
  createdAt: Date;
}

export async function insertReport(database: Database, { reason, answer }: AnswerReport): Promise<void> {
  await database.runQuery('INSERT INTO reports (reason, answer) VALUES ($1, $2)', [
    reason,
    answer.replace(CONTROL_CHARACTERS, '\uFFFD'),
  ]);
}

/** Returns every stored report, the oldest first. */
export function listReports(database: Database): Promise<StoredReport[]> {
  return database.runQuery('SELECT created_at AS "createdAt", reason, answer FROM reports ORDER BY id');
}

export async function deleteExpiredReports(database: Database): Promise<void> {
  await database.runQuery('DELETE FROM reports WHERE created_at <= now() - make_interval(days => $1)', [
    REPORT_RETENTION_DAYS,
  ]);
}
