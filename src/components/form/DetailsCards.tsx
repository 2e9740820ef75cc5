import type { ReactNode } from 'react';
import type { ApplicationDetails } from '../../domain/application';
import { AreasCard } from './AreasCard';
import { ProductCard } from './ProductCard';
import { SpfCard } from './SpfCard';

interface DetailsCardsProps {
  value: ApplicationDetails;
  onChange(value: ApplicationDetails): void;
}

/** The SPF, areas and product fields. Picking a product fills in its SPF. */
export function DetailsCards({ value, onChange }: DetailsCardsProps): ReactNode {
  return (
    <>
      <SpfCard value={value.spf} onChange={spf => onChange({ ...value, spf })} />
      <AreasCard value={value.areas} onChange={areas => onChange({ ...value, areas })} />
      <ProductCard
        productId={value.productId}
        onChange={product =>
          onChange({ ...value, productId: product?.id ?? null, spf: product?.spf ?? value.spf })
        }
      />
    </>
  );
}
