import { completeWidgetLayout, type StoredWidget, type Widget } from '../../domain/dashboard/widgets';
import type { SqlReader, SqlWriter } from '../database';
import { insertRows, type StoredRow } from '../rows';

/** Returns every widget type, in display order. */
export async function listWidgets(sql: SqlReader): Promise<Widget[]> {
  const rows = await sql.selectRows<StoredRow<StoredWidget>>(
    'SELECT type, isVisible FROM dashboardWidgets ORDER BY position',
  );
  return completeWidgetLayout(rows.map(({ type, isVisible }) => ({ type, isVisible: Boolean(isVisible) })));
}

export async function replaceWidgets(
  sql: SqlWriter,
  widgets: Widget[],
  generateId: () => string,
): Promise<void> {
  await sql.runStatement('DELETE FROM dashboardWidgets');
  await insertRows(
    sql,
    'dashboardWidgets',
    widgets.map((widget, position) => ({ id: generateId(), position, ...widget })),
  );
}
