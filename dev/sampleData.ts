import { addMinutes } from 'date-fns/addMinutes';
import range from 'lodash/range';
import { v5 as createNamedUuid } from 'uuid';
import {
  type Application,
  type ApplicationDetails,
  type ApplicationSource,
  createApplication,
} from '../src/domain/application';
import { getDayNumber, getDayStart } from '../src/domain/day';
import type { Product, ProductInput } from '../src/domain/product';
import type { RecordSet } from '../src/domain/recordSet';

const DAY_COUNT = 300;
const RECENT_SKIPPED_DAYS_AGO = [12, 44, 45];

/** The same name always gives the same id, so loading the sample twice adds nothing. */
function createSampleId(name: string): string {
  return createNamedUuid(name, createNamedUuid.URL);
}

function buildProduct(input: ProductInput): Product {
  const updatedAt = '2026-01-01T00:00:00.000Z';
  return { id: createSampleId(input.name), ...input, updatedAt, deleted: false };
}

const FACE_FLUID = buildProduct({
  name: 'Daily Face Fluid',
  brand: '',
  spf: 30,
  form: 'lotion',
  waterResistantMinutes: 0,
});
const SPORT_MIST = buildProduct({
  name: 'Sport Mist',
  brand: '',
  spf: 50,
  form: 'spray',
  waterResistantMinutes: 80,
});
const LIP_STICK = buildProduct({
  name: 'Lip Shield',
  brand: '',
  spf: 25,
  form: 'stick',
  waterResistantMinutes: 40,
});

/** The applications of a full day. A shorter day has only the first ones. */
const DAILY_ROUTINE: (ApplicationDetails & { minuteOfDay: number; source: ApplicationSource })[] = [
  { minuteOfDay: 482, source: 'notification', spf: 30, areas: ['face'], productId: FACE_FLUID.id },
  {
    minuteOfDay: 630,
    source: 'app',
    spf: 50,
    areas: ['face', 'neck', 'arms'],
    productId: SPORT_MIST.id,
  },
  { minuteOfDay: 790, source: 'widget', spf: null, areas: [], productId: null },
  { minuteOfDay: 945, source: 'watch', spf: 25, areas: ['lips'], productId: LIP_STICK.id },
];

function getApplicationCount(daysAgo: number): number {
  const isSkipped =
    daysAgo > 60 ? (daysAgo * daysAgo) % 23 < 3 : RECENT_SKIPPED_DAYS_AGO.includes(daysAgo);
  return isSkipped ? 0 : ([2, 1, 3, 2, 1, 4, 1, 2, 3, 1, 1][daysAgo % 11] ?? 1);
}

function buildDay(daysAgo: number, now: Date): Application[] {
  const day = getDayNumber(now) - daysAgo;
  return DAILY_ROUTINE.slice(0, getApplicationCount(daysAgo)).map((routine, index) => {
    const offsetMinutes = ((daysAgo * 13 + 20) % 55) - 20;
    const appliedAt = addMinutes(getDayStart(day), routine.minuteOfDay + offsetMinutes);
    const note = index === 1 && daysAgo % 9 === 2 ? 'Before the picnic' : '';
    const id = createSampleId(`${day}:${index}`);
    return createApplication({ ...routine, id, appliedAt, note }, appliedAt);
  });
}

/** Returns ten months of made-up history that ends at `now`. */
export function buildSampleRecords(now: Date): RecordSet {
  const applications = range(DAY_COUNT)
    .flatMap(daysAgo => buildDay(daysAgo, now))
    .filter(application => new Date(application.appliedAt) <= now);
  return { applications, products: [FACE_FLUID, SPORT_MIST, LIP_STICK] };
}
