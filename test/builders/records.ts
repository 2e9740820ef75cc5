import { formatISO } from 'date-fns/formatISO';
import type { Application } from '../../src/domain/application';
import { HistoryIndex } from '../../src/domain/HistoryIndex';
import type { Product } from '../../src/domain/product';

let idCount = 0;

/** Returns a valid UUID that is unique within the test file. */
export function createTestId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${`${idCount}`.padStart(12, '0')}`;
}

/** Builds an application. An `appliedAt` without an offset is a local time. */
export function buildApplication(fields: Partial<Application> = {}): Application {
  const appliedAt = new Date(fields.appliedAt ?? '2027-06-15T10:00');
  return {
    id: createTestId(),
    spf: null,
    areas: [],
    productId: null,
    note: '',
    source: 'app',
    createdAt: appliedAt.toISOString(),
    updatedAt: appliedAt.toISOString(),
    deleted: false,
    ...fields,
    appliedAt: formatISO(appliedAt),
  };
}

export function buildProduct(fields: Partial<Product> = {}): Product {
  return {
    id: createTestId(),
    name: 'Sport Mist',
    brand: '',
    spf: 50,
    form: 'spray',
    waterResistantMinutes: 0,
    updatedAt: '2027-06-01T08:00:00.000Z',
    deleted: false,
    ...fields,
  };
}

export function buildHistory(applications: Application[]) {
  const history = new HistoryIndex();
  history.replaceRecords(applications);
  return history;
}
