import type { Money } from '../../domain/common/money';
import type { TimelineDetails, TimelineVisit } from '../../domain/maintenance/timeline';
import type { SqlReader } from '../database';
import type { Page } from '../paging';
import { selectValue, type SqlCondition } from '../rows';
import { createSearchCondition } from '../searchPattern';
import {
  NEWEST_FIRST,
  RECORD_SEARCH_TEXT,
  toVisit,
  VISIT_COLUMNS,
  VISIT_TABLES,
  type VisitRow,
} from './serviceRecordRepository';

interface HistoryFilter {
  vehicleId: string;
  searchText: string;
}

export interface YearTotal extends Money {
  year: number;
}

function getFilterCondition({ vehicleId, searchText }: HistoryFilter): SqlCondition {
  const { condition, parameters } = createSearchCondition(RECORD_SEARCH_TEXT, searchText);
  return { condition: `record.vehicleId = ? AND ${condition}`, parameters: [vehicleId, ...parameters] };
}

/** Returns the newest visits whose jobs, workshop or notes match `filter.searchText`. */
export async function listTimelineVisits(
  sql: SqlReader,
  filter: HistoryFilter,
  { rowLimit, rowOffset }: Page,
): Promise<TimelineVisit[]> {
  const { condition, parameters } = getFilterCondition(filter);
  const rows = await sql.selectRows<VisitRow & TimelineDetails>(
    `SELECT ${VISIT_COLUMNS},
       (SELECT count(*) FROM attachments WHERE serviceRecordId = record.id) AS attachmentCount,
       (SELECT mark FROM odometerMarks WHERE entryId = record.id) AS odometerMark,
       (SELECT count(*) FROM odometerMarks
        WHERE vehicleId = record.vehicleId AND mark = 'restart' AND date <= record.date) AS restartCount
     FROM ${VISIT_TABLES} WHERE ${condition} ${NEWEST_FIRST} LIMIT ? OFFSET ?`,
    [...parameters, rowLimit, rowOffset],
  );
  return rows.map(({ attachmentCount, odometerMark, restartCount, ...row }) => ({
    ...toVisit(row),
    attachmentCount,
    odometerMark,
    restartCount,
  }));
}

/** Returns the cost of the matching visits for each year and currency, however many of them are loaded. */
export function listYearTotals(sql: SqlReader, filter: HistoryFilter): Promise<YearTotal[]> {
  const { condition, parameters } = getFilterCondition(filter);
  return sql.selectRows(
    `SELECT CAST(substr(record.date, 1, 4) AS INTEGER) AS year, currency, sum(amountHundredths) AS amountHundredths
     FROM ${VISIT_TABLES} WHERE ${condition} AND currency IS NOT NULL GROUP BY year, currency`,
    parameters,
  );
}

export async function hasServiceRecord(sql: SqlReader, vehicleId: string): Promise<boolean> {
  return Boolean(
    await selectValue(sql, 'SELECT EXISTS (SELECT 1 FROM serviceRecords WHERE vehicleId = ?)', [vehicleId]),
  );
}
