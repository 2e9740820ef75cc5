import fc from 'fast-check';
import { groupBy, keyBy, orderBy } from 'lodash';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { listRecords, Simulation } from './Simulation';
import { type StepName, STEPS } from './steps';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 50);
const TIMEOUT_MS = 60_000 + SEED_COUNT * 1_000;

const stepArbitrary = fc.record({
  name: fc.oneof(
    { weight: 3, arbitrary: fc.constant<StepName>('deliverMessages') },
    { weight: 1, arbitrary: fc.constantFrom<StepName>('logApplication', 'editRecord') },
    { weight: 4, arbitrary: fc.constantFrom(...(Object.keys(STEPS) as StepName[])) },
  ),
  deviceIndex: fc.nat(2),
  value: fc.nat(99),
});

// Equal skews are frequent, so that versions with equal `updatedAt` occur.
const skewArbitrary = fc.constantFrom(-1_500, -3, 0, 0, 0, 2, 600);

const convergenceProperty = fc.asyncProperty(
  fc.tuple(skewArbitrary, skewArbitrary, skewArbitrary),
  fc.array(stepArbitrary, { maxLength: 160, size: 'max' }),
  async (skewMinutes, steps) => {
    jest.clearAllTimers();
    const simulation = new Simulation(skewMinutes);

    for (const { name, deviceIndex, value } of steps) {
      await STEPS[name](simulation.devices[deviceIndex], value, simulation);
      await flushPromises();
    }
    await simulation.settleDevices();

    expectConvergence(simulation);
  },
);

function expectConvergence({ devices, replacedVersions, writtenVersions }: Simulation) {
  const syncRecords = devices[0].services.syncStore.getZone().listRecords();
  const serverRecords = syncRecords.map(({ payload }) => JSON.parse(payload));
  const serverRecordsById = keyBy(serverRecords, 'id');

  for (const device of devices) {
    expect(keyBy(listRecords(device), 'id')).toEqual(serverRecordsById);
    expect(device.store.records.dirtyRecordIds.toArray()).toEqual([]);
    expect(device.store.sync.state.getState()).toEqual({ isSyncing: false, pauseReason: null });
  }
  for (const [id, versions] of Object.entries(groupBy(writtenVersions, 'id'))) {
    const [{ updatedAt, deleted }] = orderBy(versions, ['updatedAt', 'deleted'], ['desc', 'desc']);
    expect(serverRecordsById[id]).toMatchObject({ updatedAt, deleted });
    expect(versions).toContainEqual(serverRecordsById[id]);
  }
  for (const version of replacedVersions) {
    expect(serverRecordsById[version.id]).not.toEqual(version);
  }
}

it(
  `converges on three devices with no lost log and no revived deletion, for ${SEED_COUNT} seeds`,
  async () => {
    expect.hasAssertions();
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed += 1) {
      await fc.assert(convergenceProperty, { seed, numRuns: 1, unbiased: true });
    }
  },
  TIMEOUT_MS,
);
