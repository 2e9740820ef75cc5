import type { VersionedRecord } from './record';

export const PRODUCT_FORMS = ['lotion', 'spray', 'stick', 'gel', 'powder', 'other'] as const;
export type ProductForm = (typeof PRODUCT_FORMS)[number];

export const WATER_RESISTANT_MINUTES = [0, 40, 80] as const;
type WaterResistantMinutes = (typeof WATER_RESISTANT_MINUTES)[number];

export const MAX_PRODUCT_TEXT_LENGTH = 80;

/** The fields that the user can edit. */
export interface ProductInput {
  name: string;
  brand: string;
  spf: number | null;
  form: ProductForm;
  waterResistantMinutes: WaterResistantMinutes;
}

export interface Product extends VersionedRecord, ProductInput {}

/** Returns the products that are not deleted, sorted by name. */
export function getActiveProducts(products: Iterable<Product>): Product[] {
  return [...products]
    .filter(product => !product.deleted)
    .sort((first, second) => first.name.localeCompare(second.name));
}
