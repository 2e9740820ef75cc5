import fc from 'fast-check';
import { keyBy } from 'lodash';
import type { Application } from '../../src/domain/application';
import { countChanges, mergeRecords } from '../../src/domain/merge';
import { buildApplication } from '../builders/records';

type RecordsById = Record<string, Application>;

const original = buildApplication({ updatedAt: '2027-06-15T10:00:00Z' });

function mergeSets(local: RecordsById, incoming: RecordsById): RecordsById {
  const winners = mergeRecords(Object.values(incoming), id => local[id]);
  return { ...local, ...keyBy(winners, 'id') };
}

function getWinner(local: Application, incoming: Application) {
  return mergeRecords([incoming], () => local)[0] ?? local;
}

describe('mergeRecords', () => {
  it('keeps a tombstone from 11:00 when a live copy from 10:00 arrives', () => {
    const tombstone = { ...original, updatedAt: '2027-06-15T11:00:00Z', deleted: true };

    expect(getWinner(tombstone, original)).toBe(tombstone);
  });

  it('selects the same winner on both devices when updatedAt is equal', () => {
    const first = { ...original, note: 'Beach' };
    const second = { ...original, note: 'Park' };

    expect(getWinner(first, second)).toBe(getWinner(second, first));
  });

  it('selects the tombstone when updatedAt is equal', () => {
    const tombstone = { ...original, appliedAt: '2027-06-01T10:00:00Z', deleted: true };

    expect(getWinner(original, tombstone)).toBe(tombstone);
    expect(getWinner(tombstone, original)).toBe(tombstone);
  });

  it('compares timestamps with different offsets as instants', () => {
    const earlier = { ...original, note: 'Park', updatedAt: '2027-06-15T11:30:00+02:00' };

    expect(getWinner(earlier, original)).toBe(original);
  });

  it.each(['2027-06-15T12:00:00+02:00', '2027-06-15T02:00:00-08:00'])(
    'ignores a copy whose timestamps are the same instants, written as %s',
    timestamp => {
      const local = buildApplication({ appliedAt: '2027-06-15T10:00:00Z' });
      const copy = { ...local, appliedAt: timestamp, createdAt: timestamp, updatedAt: timestamp };

      expect(mergeRecords([copy], () => local)).toEqual([]);
    },
  );

  it('returns only the newest version of an id that arrives twice', () => {
    const newer = { ...original, updatedAt: '2027-06-15T11:00:00Z' };

    expect(mergeRecords([newer, original], () => undefined)).toEqual([newer]);
  });
});

describe('merging', () => {
  // Few distinct values make equal ids and equal timestamps frequent.
  const versionArbitrary = fc.record({
    id: fc.constantFrom('a', 'b', 'c'),
    updatedAt: fc.constantFrom('2027-06-15T10:00:00Z', '2027-06-15T11:30:00+02:00'),
    deleted: fc.boolean(),
    note: fc.constantFrom('', 'Beach', 'Park'),
    spf: fc.constantFrom(null, 5, 30),
  });
  const setArbitrary = fc
    .array(versionArbitrary.map(fields => ({ ...original, ...fields })))
    .map(records => keyBy(records, 'id'));
  const parameters = { seed: 1, numRuns: 500 };

  it('is commutative', () => {
    const property = fc.property(setArbitrary, setArbitrary, (first, second) => {
      expect(mergeSets(first, second)).toEqual(mergeSets(second, first));
    });

    fc.assert(property, parameters);
  });

  it('is associative', () => {
    const property = fc.property(
      setArbitrary,
      setArbitrary,
      setArbitrary,
      (first, second, third) => {
        expect(mergeSets(mergeSets(first, second), third)).toEqual(
          mergeSets(first, mergeSets(second, third)),
        );
      },
    );

    fc.assert(property, parameters);
  });

  it('is idempotent', () => {
    const property = fc.property(setArbitrary, setArbitrary, (local, incoming) => {
      const merged = mergeSets(local, incoming);

      expect(mergeRecords(Object.values(incoming), id => merged[id])).toEqual([]);
    });

    fc.assert(property, parameters);
  });
});

describe('countChanges', () => {
  const edit = { ...original, updatedAt: '2027-06-15T12:00:00Z' };
  const tombstone = { ...original, updatedAt: '2027-06-15T11:00:00Z', deleted: true };

  it.each([
    ['an unknown record as added', undefined, original, { added: 1 }],
    ['a newer version as updated', original, edit, { updated: 1 }],
    ['a newer tombstone as removed', original, tombstone, { removed: 1 }],
    ['an edit that is newer than the local tombstone as added', tombstone, edit, { added: 1 }],
    ['an unknown tombstone as no change', undefined, tombstone, {}],
    ['an older version as no change', edit, original, {}],
  ])('counts %s', (_name, local, incoming, expectedCounts) => {
    const counts = countChanges([incoming], () => local);

    expect(counts).toEqual({ added: 0, updated: 0, removed: 0, ...expectedCounts });
  });
});
