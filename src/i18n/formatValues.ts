import type { ApplicationDetails, BodyArea } from '../domain/application';
import type { City } from '../domain/cities/city';
import type { Product } from '../domain/product';
import { getUvReading } from '../domain/uv/uvLevel';
import type { DeviceLocale } from '../services/LocaleProvider';
import { i18n } from '.';

type OptionalText = string | false | null | undefined;

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty `parts` into one accessibility label. */
export function joinSpokenParts(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

/** "1h 20m" (`narrow`), "1 hour 20 min" (`short`) or "1 hour 20 minutes" (`long`). */
export function formatDuration(totalMinutes: number, width: 'narrow' | 'short' | 'long'): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  const parts = [
    hours > 0 && i18n.t(`common.duration.${width}.hours`, { count: hours }),
    (minutes > 0 || hours === 0) && i18n.t(`common.duration.${width}.minutes`, { count: minutes }),
  ];
  return parts.filter(Boolean).join(' ');
}

export function formatTemperature(celsius: number, locale: DeviceLocale): string {
  const degrees = locale.temperatureUnit === 'fahrenheit' ? (celsius * 9) / 5 + 32 : celsius;
  return `${Math.round(degrees)}°`;
}

export function formatSpf(spf: number | null): string | null {
  return spf === null ? null : i18n.t('application.spfValue', { spf });
}

/** "Face, neck, arms". */
function formatAreas(areas: BodyArea[]): string {
  return areas
    .map(area => i18n.t(`application.areaNames.${area}`))
    .map((name, index) => (index === 0 ? name : name.toLowerCase()))
    .join(', ');
}

/** "SPF 50 · Face, neck · Sport Mist", or an empty string when there are no details. */
export function formatDetails(
  details: ApplicationDetails,
  productsById: ReadonlyMap<string, Product>,
): string {
  const productName = details.productId && productsById.get(details.productId)?.name;
  return joinDetails([formatSpf(details.spf), formatAreas(details.areas), productName]);
}

/** "Brand · SPF 50 · Spray". */
export function formatProductSummary(product: Product): string {
  return joinDetails([
    product.brand,
    formatSpf(product.spf),
    i18n.t(`products.formNames.${product.form}`),
  ]);
}

/** "UV 6, High". */
export function formatUvReading(uv: number): string {
  const { index, level } = getUvReading(uv);
  return i18n.t('uv.reading', { index, level: i18n.t(`uv.levels.${level}`) });
}

/** "England, United Kingdom". */
export function formatCityArea({ region, country }: City): string {
  return region ? `${region}, ${country}` : country;
}
