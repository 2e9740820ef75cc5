import type { Product, ProductInput } from '../../domain/product';
import { reviseRecord } from '../../domain/record';
import type { Services } from '../../services/Services';
import type { CoreStores } from '../coreStores';

/** Each action throws when storage fails. */
export interface ProductActions {
  /** Creates the product with `id`, or updates it. */
  saveProduct(id: string, input: ProductInput): void;
  deleteProduct(product: Product): void;
  /** Removes a deleted product, and the SPF that it filled in, from `quickLogDefaults`. */
  clearDeletedDefaultProduct(): void;
}

export function createProductActions(
  { clock }: Services,
  { records, settings }: CoreStores,
): ProductActions {
  return {
    saveProduct(id, input) {
      const now = clock.getNow();
      const fields = { id, ...input, updatedAt: now.toISOString(), deleted: false };
      const existing = records.state.getState().productsById.get(id);
      records.saveRecords({ products: [existing ? reviseRecord(existing, fields, now) : fields] });
    },
    deleteProduct(product) {
      records.saveRecords({ products: [reviseRecord(product, { deleted: true }, clock.getNow())] });
    },
    clearDeletedDefaultProduct() {
      const { quickLogDefaults } = settings.state.getState();
      const { productsById } = records.state.getState();
      const product = productsById.get(quickLogDefaults.productId ?? '');
      if (product?.deleted) {
        const spf = quickLogDefaults.spf === product.spf ? null : quickLogDefaults.spf;
        settings.update({ quickLogDefaults: { ...quickLogDefaults, spf, productId: null } });
      }
    },
  };
}
