import { i18n } from '../../src/i18n';
import { formatDetails, formatDuration, formatProductSummary } from '../../src/i18n/formatValues';
import { buildProduct } from '../builders/records';

it.each([
  [0, 'narrow', '0m'],
  [80, 'narrow', '1h 20m'],
  [80, 'short', '1 hour 20 min'],
  [120, 'short', '2 hours'],
  [45, 'long', '45 minutes'],
  [61, 'long', '1 hour 1 minute'],
] as const)('formats %i minutes at width %s as "%s"', (minutes, width, expected) => {
  expect(formatDuration(minutes, width)).toBe(expected);
});

it('joins the SPF, the areas and the product of an application', () => {
  const product = buildProduct({ name: 'Sport Mist' });

  const text = formatDetails(
    { spf: 50, areas: ['face', 'neck'], productId: product.id },
    new Map([[product.id, product]]),
  );

  expect(text).toBe('SPF\u00A050 · Face, neck · Sport Mist');
});

it('omits a product that is not on this device', () => {
  expect(formatDetails({ spf: 30, areas: [], productId: 'unknown' }, new Map())).toBe(
    'SPF\u00A030',
  );
});

it.each([
  [{ brand: 'Solis', spf: 50 }, 'Solis · SPF\u00A050 · Spray'],
  [{ brand: '', spf: null }, 'Spray'],
])('summarizes a spray with %j as "%s"', (fields, expected) => {
  expect(formatProductSummary(buildProduct({ ...fields, form: 'spray' }))).toBe(expected);
});

it.each([
  [1, '1 application'],
  [1200, '1,200 applications'],
])('formats a count of %i as "%s"', (count, expected) => {
  expect(i18n.t('common.applicationCount', { count })).toBe(expected);
});

it.each(["<b>Sun & Sea's</b>", '$t(common.appName)', '$&'])('interpolates %s verbatim', end => {
  expect(i18n.t('common.timeRange', { start: 'A', end })).toBe(`A to ${end}`);
});
