import type { Database } from '../db/database';
import type { Adapters } from '../platform/adapters';

/** The first parameter of every service function. */
export interface Services extends Adapters {
  database: Database;
}
