import { readdirSync } from 'node:fs';
import path from 'node:path';
import { buildApplication } from '../../builders/records';
import counting from '../../fixtures/widgetSnapshots/counting.json';
import notLogged from '../../fixtures/widgetSnapshots/notLogged.json';
import outsideWindow from '../../fixtures/widgetSnapshots/outsideWindow.json';
import withUv from '../../fixtures/widgetSnapshots/withUv.json';
import { launchStore } from '../../harness/store';
import { cacheUvHours } from '../cacheUvHours';
import { launchAndLog, runAction } from '../storeDriver';

// DaycoatKit's tests decode the same files.
describe('the published snapshot', () => {
  const id = '8f2b6c14-7a3d-4e59-b1c0-5d9e3f7a2c61';

  it('equals notLogged.json at 07:00 with no log', async () => {
    const { services } = await launchStore({ now: '2027-06-15T07:00' });

    expect(services.widgetPublisher.snapshot).toEqual(notLogged);
  });

  it('equals counting.json at 11:40 after a log at 10:00', async () => {
    const { services } = await launchStore({
      now: '2027-06-15T11:40',
      applications: [buildApplication({ id, appliedAt: '2027-06-15T10:00' })],
    });

    expect(services.widgetPublisher.snapshot).toEqual(counting);
  });

  it('equals outsideWindow.json after a log at 17:00', async () => {
    const { services } = await launchStore({
      now: '2027-06-15T17:00',
      applications: [buildApplication({ id, appliedAt: '2027-06-15T17:00' })],
    });

    expect(services.widgetPublisher.snapshot).toEqual(outsideWindow);
  });

  it('equals withUv.json at 11:40 with UV cached from 11:00 to 13:00', async () => {
    const context = await launchStore({ now: '2027-06-15T11:40' });

    await cacheUvHours(context, { startTime: '2027-06-15T11:00', values: [6.2, 7.8] });

    expect(context.services.widgetPublisher.snapshot).toEqual(withUv);
  });

  it('is compared with every fixture', () => {
    const fileNames = readdirSync(path.join(__dirname, '../../fixtures/widgetSnapshots'));

    expect(fileNames.sort()).toEqual([
      'counting.json',
      'notLogged.json',
      'outsideWindow.json',
      'withUv.json',
    ]);
  });
});

it('publishes no UV from cached hours that have passed', async () => {
  const context = await launchStore({ now: '2027-06-15T13:00' });

  await cacheUvHours(context, { startTime: '2027-06-15T11:00', values: [6.2, 7.8] });

  const { snapshot } = context.services.widgetPublisher;
  expect(snapshot?.entries.map(entry => entry.uv)).toEqual([null, null, null]);
});

it("publishes the provider's attribution with its UV", async () => {
  const context = await launchStore({ now: '2027-06-15T11:00' });
  const attribution = { mark: 'Example Weather', legalUrl: 'https://example.com/legal' };

  await cacheUvHours(context, { startTime: '2027-06-15T11:00', values: [6.2], attribution });

  expect(context.services.widgetPublisher.snapshot?.uvSource).toBe('Example Weather');
});

it('removes a deleted entry from the snapshot', async () => {
  const { store, services, application } = await launchAndLog();

  await runAction(() => store.applications.deleteApplication(application.id));

  expect(services.widgetPublisher.snapshot?.applications).toEqual([]);
});

it('has a due entry at the start of the window after a log at 06:30 with repeats on', async () => {
  const { services } = await launchAndLog({
    now: '2027-06-15T06:30',
    settings: { reapplyRepeatEnabled: true },
  });

  expect(services.widgetPublisher.snapshot.entries[1]).toMatchObject({
    date: '2027-06-15T08:00:00.000Z',
    status: 'due',
  });
});
