import { getActiveProducts } from '../../../src/domain/product';
import { formatDetails } from '../../../src/i18n/formatValues';
import { buildApplication, buildProduct } from '../../builders/records';
import { launchStore, restartStore } from '../../harness/store';
import { buildInput, getTodayApplications, launchAndLog, moveClock } from '../storeDriver';

describe('a second quick log', () => {
  it.each([
    ['10:00:01', true],
    ['10:01:00', true],
    ['10:01:01', false],
  ])('at %s, after one at 10:00:00, has isRepeat %s', async (time, expected) => {
    const { store, services } = await launchAndLog({ now: '2027-06-15T10:00:00' });
    await moveClock(services, `2027-06-15T${time}`);

    expect(store.applications.logNow().isRepeat).toBe(expected);
  });

  it('is a repeat within 60 seconds over midnight', async () => {
    const { store, services } = await launchAndLog({ now: '2027-06-15T23:59:50' });
    await moveClock(services, '2027-06-16T00:00:10');

    expect(store.applications.logNow().isRepeat).toBe(true);
  });

  it('keeps both entries', async () => {
    const { store } = await launchAndLog();

    store.applications.logNow();

    expect(getTodayApplications(store)).toHaveLength(2);
  });
});

describe('updateApplication', () => {
  it('saves the note of an entry that is 400 days old', async () => {
    const application = buildApplication({ appliedAt: '2026-05-11T10:00' });
    const { store } = await launchStore({ now: '2027-06-15T10:00', applications: [application] });

    store.applications.updateApplication(
      application.id,
      buildInput('2026-05-11T10:00', { note: 'Beach' }),
    );

    expect(store.records.history.getRecord(application.id)).toEqual({
      ...application,
      note: 'Beach',
      updatedAt: '2027-06-15T09:00:00.000Z',
    });
  });

  it('keeps the original UTC offset of an unchanged time', async () => {
    const { store, application } = await launchAndLog({ now: '2027-06-15T10:00+01:00' });
    setTimeZone('Asia/Tokyo');

    store.applications.updateApplication(
      application.id,
      buildInput(application.appliedAt, { spf: 50 }),
    );

    expect(getTodayApplications(store)).toMatchObject([
      { appliedAt: '2027-06-15T10:00:00+01:00', spf: 50 },
    ]);
  });
});

it('persists a deleted entry as a tombstone without its note', async () => {
  const application = buildApplication({ note: 'Beach' });
  const { store, services } = await launchStore({ applications: [application] });

  store.applications.deleteApplication(application.id);

  const { records } = await restartStore(services);
  expect(records.history.getRecords()).toMatchObject([
    { id: application.id, deleted: true, note: '' },
  ]);
});

describe('deleting a product that an entry uses', () => {
  async function deleteUsedProduct() {
    const product = buildProduct({ name: 'Sport Mist' });
    const application = buildApplication({ productId: product.id });
    const { store, services } = await launchStore({
      applications: [application],
      products: [product],
    });
    store.products.deleteProduct(product);
    const { records } = await restartStore(services);
    return records.state.getState();
  }

  it('keeps its name on the entry', async () => {
    const { todayApplications, productsById } = await deleteUsedProduct();

    expect(formatDetails(todayApplications[0], productsById)).toBe('Sport Mist');
  });

  it('removes it from the products that can be picked', async () => {
    const { productsById } = await deleteUsedProduct();

    expect(getActiveProducts(productsById.values())).toEqual([]);
  });
});
