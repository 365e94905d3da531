import type { Database } from '../db/database';
import type { Adapters } from '../platform/adapters';

export interface Services extends Adapters {
  database: Database;
}
