import Papa from 'papaparse';
import type { Application } from '../application';
import { getClockTime } from '../clockTime';
import { formatIsoDate, getDayNumber } from '../day';
import type { HistoryIndex } from '../HistoryIndex';
import { processInChunks } from '../processInChunks';
import type { Product } from '../product';

const COLUMNS = ['Date', 'Time', 'SPF', 'Areas', 'Product', 'Brand', 'Note', 'Source', 'Timestamp'];

/** Excel reads a CSV file as UTF-8 only when it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern does not match a formula that contains a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

function buildRow(application: Application, productsById: ReadonlyMap<string, Product>): unknown[] {
  const appliedAt = new Date(application.appliedAt);
  const product = application.productId ? productsById.get(application.productId) : undefined;
  return [
    formatIsoDate(getDayNumber(appliedAt)),
    getClockTime(appliedAt),
    application.spf,
    application.areas.join(', '),
    product?.name,
    product?.brand,
    application.note,
    application.source,
    application.appliedAt,
  ];
}

/** Returns one row for each application, oldest first, in the device's current time zone. */
export async function serializeCsv(
  history: HistoryIndex,
  productsById: ReadonlyMap<string, Product>,
): Promise<string> {
  const parts = [Papa.unparse([COLUMNS])];
  await processInChunks([...history.getLoggedDays()], days => {
    const rows = days
      .flatMap(day => [...history.getApplications(day)].reverse())
      .map(application => buildRow(application, productsById));
    parts.push(Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN }));
  });
  return BYTE_ORDER_MARK + parts.join('\r\n');
}
