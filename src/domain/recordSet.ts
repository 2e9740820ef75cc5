import type { Application } from './application';
import type { Product } from './product';

/** The unit that is saved, exported and synced. It may contain tombstones. */
export interface RecordSet {
  applications: readonly Application[];
  products: readonly Product[];
}
