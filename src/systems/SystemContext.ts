import type { Database } from '@/systems/database/Database';
import type { Services } from '@/types/Services';

/** The first parameter of system functions that need the device as well as the database. */
export interface SystemContext {
  database: Database;
  services: Services;
}
