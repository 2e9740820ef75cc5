import type { Application } from '../../domain/application';
import type { Product } from '../../domain/product';
import type { RecordSet } from '../../domain/recordSet';
import type { Persistence } from '../persistence/persistedStore';
import { KEY_PREFIXES } from '../persistence/storageKeys';

// Records were validated before they were written. These checks only detect damaged values,
// because validating each record with zod would dominate the launch time.

function parseApplication(json: string): Application {
  const application: Application = JSON.parse(json);
  if (Number.isNaN(Date.parse(application.appliedAt)) || !Array.isArray(application.areas)) {
    throw new TypeError(`Application ${application.id} has an invalid appliedAt or areas`);
  }
  return application;
}

function parseProduct(json: string): Product {
  const product: Product = JSON.parse(json);
  if (typeof product.name !== 'string') {
    throw new TypeError(`Product ${product.id} has no name`);
  }
  return product;
}

/** Reads every record and dirty mark in one pass over the storage keys. */
export function loadRecords({
  storage,
  quarantine,
}: Persistence): RecordSet & { dirtyIds: string[] } {
  const applications: Application[] = [];
  const products: Product[] = [];
  const dirtyIds: string[] = [];
  for (const key of storage.getAllKeys()) {
    if (key.startsWith(KEY_PREFIXES.application)) {
      const application = quarantine.readOrQuarantine(key, parseApplication);
      if (application) {
        applications.push(application);
      }
    } else if (key.startsWith(KEY_PREFIXES.product)) {
      const product = quarantine.readOrQuarantine(key, parseProduct);
      if (product) {
        products.push(product);
      }
    } else if (key.startsWith(KEY_PREFIXES.dirty)) {
      dirtyIds.push(key.slice(KEY_PREFIXES.dirty.length));
    }
  }
  return { applications, products, dirtyIds };
}
