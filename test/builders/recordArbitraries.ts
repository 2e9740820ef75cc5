import fc from 'fast-check';
import { APPLICATION_SOURCES, BODY_AREAS } from '../../src/domain/application';
import { PRODUCT_FORMS, WATER_RESISTANT_MINUTES } from '../../src/domain/product';

const dateArbitrary = fc.date({
  min: new Date('2015-01-01T00:00Z'),
  max: new Date('2030-01-01T00:00Z'),
  noInvalidDate: true,
});
const timestampArbitrary = dateArbitrary.map(date => date.toISOString());
const spfArbitrary = fc.option(fc.integer({ min: 1, max: 100 }));
const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom('"', '\\', '\n', '\r', '\0', ' ', '\uFEFF', '\uFFFD', '\uD83D'),
  ),
});
const detailArbitraries = {
  spf: spfArbitrary,
  areas: fc.shuffledSubarray([...BODY_AREAS]),
  productId: fc.option(fc.uuid()),
};

export const applicationArbitrary = fc
  .record({
    id: fc.uuid(),
    appliedAt: fc
      .tuple(timestampArbitrary, fc.constantFrom('Z', '+02:00', '+05:45', '-08:00'))
      .map(([timestamp, offset]) => timestamp.replace(/\.\d+Z/, offset)),
    ...detailArbitraries,
    note: textArbitrary,
    source: fc.constantFrom(...APPLICATION_SOURCES),
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
    deleted: fc.boolean(),
  })
  .map(application => ({ ...application, note: application.deleted ? '' : application.note }));

export const productArbitrary = fc.record({
  id: fc.uuid(),
  name: textArbitrary.map(text => text.trim() || 'Lotion'),
  brand: textArbitrary.map(text => text.trim()),
  spf: spfArbitrary,
  form: fc.constantFrom(...PRODUCT_FORMS),
  waterResistantMinutes: fc.constantFrom(...WATER_RESISTANT_MINUTES),
  updatedAt: timestampArbitrary,
  deleted: fc.boolean(),
});

const clockTimeArbitrary = timestampArbitrary.map(timestamp => timestamp.slice(11, 16));

export const settingsArbitrary = fc
  .record({
    dailyEnabled: fc.boolean(),
    dailyTime: clockTimeArbitrary,
    weekendDailyTime: fc.option(clockTimeArbitrary),
    reapplyEnabled: fc.boolean(),
    reapplyIntervalMin: fc.integer({ min: 30, max: 480 }),
    reapplyRepeatEnabled: fc.boolean(),
    windowStart: clockTimeArbitrary,
    windowEnd: clockTimeArbitrary,
    snoozeMin: fc.integer({ min: 5, max: 60 }),
    liveActivityEnabled: fc.boolean(),
    quickLogDefaults: fc.record(detailArbitraries),
  })
  .filter(({ windowStart, windowEnd }) => windowStart < windowEnd);
