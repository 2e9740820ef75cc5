import {
  APPLICATION_SOURCES,
  type ApplicationDetails,
  type ApplicationSource,
} from '../../../src/domain/application';
import { buildProduct } from '../../builders/records';
import { type LaunchOptions, launchStore } from '../../harness/store';
import { buildInput, deliverPendingLog, getTodayApplications, moveClock } from '../storeDriver';

const product = buildProduct();
const quickLogDefaults: ApplicationDetails = {
  spf: 30,
  areas: ['face', 'neck'],
  productId: product.id,
};
const optionsWithDefaults = { products: [product], settings: { quickLogDefaults } };

/** Logs from `source` at 08:20, and returns today's applications. */
async function logFromSource(source: ApplicationSource, options?: LaunchOptions) {
  const { store, services } = await launchStore({ now: '2027-06-15T07:00', ...options });
  const notification = services.reminderScheduler.fireNextReminder('daily');
  await moveClock(services, '2027-06-15T08:20');
  if (source === 'app') {
    store.applications.logNow();
  } else if (source === 'notification') {
    await services.reminderScheduler.pressAction(notification, 'log');
  } else {
    await deliverPendingLog(services, { source });
  }
  return getTodayApplications(store);
}

describe.each(APPLICATION_SOURCES)('a quick log with source %s', source => {
  it('has the tap time and no details', async () => {
    expect(await logFromSource(source)).toMatchObject([
      {
        source,
        appliedAt: '2027-06-15T08:20:00+01:00',
        spf: null,
        areas: [],
        productId: null,
        note: '',
      },
    ]);
  });

  it('takes the quick log defaults', async () => {
    expect(await logFromSource(source, optionsWithDefaults)).toMatchObject([
      { spf: 30, areas: ['face', 'neck'], productId: product.id },
    ]);
  });
});

it("overrides only the default SPF with a Shortcut's SPF", async () => {
  const { store, services } = await launchStore(optionsWithDefaults);

  await deliverPendingLog(services, { source: 'shortcut', spf: 70 });

  expect(getTodayApplications(store)).toMatchObject([
    { spf: 70, areas: ['face', 'neck'], productId: product.id },
  ]);
});

it('does not apply the defaults to an entry from the form', async () => {
  const { store } = await launchStore(optionsWithDefaults);

  store.applications.addApplication(buildInput('2027-06-15T09:00'));

  expect(getTodayApplications(store)).toMatchObject([{ spf: null, areas: [], productId: null }]);
});

it('removes a deleted product from the defaults', async () => {
  const { store } = await launchStore(optionsWithDefaults);

  store.products.deleteProduct(product);

  expect(store.settings.state.getState().quickLogDefaults).toEqual({
    spf: 30,
    areas: ['face', 'neck'],
    productId: null,
  });
});
