import { formatISO } from 'date-fns/formatISO';
import Papa from 'papaparse';
import { getClockTime } from '../clockTime';
import { getDayStart } from '../day';
import type { HistoryIndex } from '../HistoryIndex';
import type { Product } from '../product';

const COLUMNS = ['Date', 'Time', 'SPF', 'Areas', 'Product', 'Brand', 'Note', 'Source', 'Timestamp'];

/** Excel reads a CSV file as UTF-8 only when it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern does not match a formula that contains a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

/** Returns one row for each application, oldest first, in the device's current time zone. */
export function serializeCsv(
  history: HistoryIndex,
  productsById: ReadonlyMap<string, Product>,
): string {
  const rows = history.getLoggedDays().flatMap(day => {
    const date = formatISO(getDayStart(day), { representation: 'date' });
    return [...history.getApplications(day)].reverse().map(application => {
      const product = application.productId ? productsById.get(application.productId) : undefined;
      return [
        date,
        getClockTime(new Date(application.appliedAt)),
        application.spf,
        application.areas.join(', '),
        product?.name,
        product?.brand,
        application.note,
        application.source,
        application.appliedAt,
      ];
    });
  });
  return BYTE_ORDER_MARK + Papa.unparse([COLUMNS, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
