import { replaceWidgets } from '../../db/dashboard/widgetRepository';
import type { Widget } from '../../domain/dashboard/widgets';
import type { Services } from '../services';

/** Replaces the Dashboard's layout with `widgets`, which are in display order. */
export function saveWidgets({ database, generateId }: Services, widgets: Widget[]): Promise<void> {
  return database.write((sql) => replaceWidgets(sql, widgets, generateId));
}
