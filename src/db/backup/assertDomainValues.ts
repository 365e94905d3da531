// Lists that grow and limits that change are not SQL constraints, so that changing them needs no migration. The forms
// enforce them for typed values, and this module enforces them for restored rows.
import { MEDIA_FORMATS } from '../../domain/attachments/attachment';
import { CHAT_FAILURE_REASONS } from '../../domain/chat/chat';
import { MAX_AMOUNT, toHundredths } from '../../domain/common/money';
import { WIDGET_TYPES } from '../../domain/dashboard/widgets';
import { DOCUMENT_TYPES } from '../../domain/documents/document';
import { EXPENSE_CATEGORIES, MAX_FILL_QUANTITY } from '../../domain/expenses/expense';
import { ENERGY_DEFINITIONS } from '../../domain/fuel/energyType';
import { FUEL_TYPES } from '../../domain/fuel/fuelType';
import { BODY_TYPES, VEHICLE_COLORS } from '../../domain/vehicles/vehicle';
import type { SqlValue } from '../../platform/sqlConnection';
import type { SqlReader } from '../database';
import { createPlaceholders, selectValue } from '../rows';

const ALLOWED_VALUES: Record<string, readonly string[]> = {
  'attachments.mediaType': Object.keys(MEDIA_FORMATS),
  'chatMessages.failureReason': CHAT_FAILURE_REASONS,
  'dashboardWidgets.type': WIDGET_TYPES,
  'documents.type': DOCUMENT_TYPES,
  'expenses.category': EXPENSE_CATEGORIES,
  'expenses.energyType': Object.keys(ENERGY_DEFINITIONS),
  'recurringExpenses.category': EXPENSE_CATEGORIES,
  'reminders.documentType': DOCUMENT_TYPES,
  'reminders.expenseCategory': EXPENSE_CATEGORIES,
  'serviceRecords.category': EXPENSE_CATEGORIES,
  'vehicles.bodyType': BODY_TYPES,
  'vehicles.color': VEHICLE_COLORS,
  'vehicles.fuelType': FUEL_TYPES,
};

const MAX_VALUES: Record<string, number> = {
  'expenses.amountHundredths': toHundredths(MAX_AMOUNT),
  'expenses.quantity': MAX_FILL_QUANTITY,
  'recurringExpenses.amountHundredths': toHundredths(MAX_AMOUNT),
};

/** Throws if `column`, which is qualified by its table, satisfies `condition` in any row. NULL satisfies none. */
async function assertNoValue(
  sql: SqlReader,
  column: string,
  condition: string,
  parameters: SqlValue[],
): Promise<void> {
  const [tableName] = column.split('.');
  const value = await selectValue(
    sql,
    `SELECT ${column} FROM ${tableName} WHERE ${column} ${condition} LIMIT 1`,
    parameters,
  );
  if (value !== null) throw new RangeError(`${column} must not be ${value}`);
}

export async function assertDomainValues(sql: SqlReader): Promise<void> {
  for (const [column, values] of Object.entries(ALLOWED_VALUES)) {
    await assertNoValue(sql, column, `NOT IN (${createPlaceholders(values.length)})`, [...values]);
  }
  for (const [column, maxValue] of Object.entries(MAX_VALUES))
    await assertNoValue(sql, column, '> ?', [maxValue]);
}
