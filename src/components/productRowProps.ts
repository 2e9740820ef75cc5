import type { Product, ProductForm } from '../domain/product';
import { formatProductSummary } from '../i18n/formatValues';
import type { IconName } from './Icon';
import type { ListRowProps } from './ListRow';

const FORM_ICONS: Record<ProductForm, IconName> = {
  lotion: 'pump-soap',
  spray: 'spray-can',
  stick: 'highlighter',
  gel: 'droplet',
  powder: 'brush',
  other: 'bottle-droplet',
};

/** Returns the content of a row that shows `product`. */
export function getProductRowProps(product: Product): ListRowProps {
  return {
    icon: FORM_ICONS[product.form],
    title: product.name,
    subtitle: formatProductSummary(product),
  };
}
