import * as fc from 'fast-check';

import { createJournalStore } from '@/state/journalStore';
import { createJournalRepository } from '@/storage/journalRepository';

import { buildJournal, getDateBeforeToday } from '../support/builders';
import { createFakeServices } from '../support/fakeServices';

const OPERATIONS_PER_RUN = 50;
/** Set FAULT_RUN_COUNT=2000 for 100,000 operations. */
const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 100);

const dateArbitrary = fc.nat(7).map(getDateBeforeToday);
const tagIdArbitrary = fc.constantFrom('preset-work', 'tag-0', 'tag-1', 'tag-2', 'tag-3');
const nameArbitrary = fc.constantFrom('Art', 'art', 'Yoga', 'Zoo', 'Work', 'Park');

function createCallArbitrary(weight, action, ...argumentArbitraries) {
  return {
    weight,
    arbitrary: fc.record({ action: fc.constant(action), args: fc.tuple(...argumentArbitraries) }),
  };
}

const operationArbitrary = fc.record({
  call: fc.oneof(
    createCallArbitrary(
      10,
      'saveEntry',
      fc.record({
        date: dateArbitrary,
        mood: fc.integer({ min: 1, max: 5 }),
        note: fc.stringMatching(/^[a-z]{0,5}$/),
        tagIds: fc.array(tagIdArbitrary),
      }),
    ),
    createCallArbitrary(3, 'deleteEntry', dateArbitrary),
    createCallArbitrary(3, 'createTag', tagIdArbitrary, nameArbitrary),
    createCallArbitrary(2, 'renameTag', tagIdArbitrary, nameArbitrary),
    createCallArbitrary(2, 'deleteTag', tagIdArbitrary),
    createCallArbitrary(1, 'deleteAllEntries'),
  ),
  /** Milliseconds before the next operation starts. Writes take longer, so operations overlap. */
  interval: fc.constantFrom(0, 0, 5, 500),
});

const faultsArbitrary = fc.infiniteStream(
  fc.record({ latency: fc.nat(30), isRejected: fc.constantFrom(false, false, false, true) }),
);

function injectFaults(write, faults) {
  return async (...args) => {
    const { latency, isRejected } = faults.next().value;
    await new Promise((resolve) => setTimeout(resolve, latency));
    if (isRejected) throw new Error('Write rejected');
    return write(...args);
  };
}

/** A model of the journal on plain maps, without the domain functions. */
function createModel() {
  const days = new Map();
  const tagNames = new Map(buildJournal().tags.map(({ id, name }) => [id, name]));
  const isCustomTag = (id) => id.startsWith('tag-') && tagNames.has(id);
  const isNameFree = (id, name) =>
    [...tagNames].every(
      ([otherId, otherName]) => otherId === id || otherName.toLowerCase() !== name.toLowerCase(),
    );

  const preconditions = {
    createTag: (id, name) => !tagNames.has(id) && isNameFree(id, name),
    renameTag: (id, name) => isCustomTag(id) && isNameFree(id, name),
    deleteTag: isCustomTag,
  };
  const actions = {
    saveEntry: ({ date, mood, note, tagIds }) =>
      days.set(date, { mood, note, tagIds: new Set(tagIds.filter((id) => tagNames.has(id))) }),
    deleteEntry: (date) => days.delete(date),
    deleteAllEntries: () => days.clear(),
    createTag: (id, name) => tagNames.set(id, name),
    renameTag: (id, name) => tagNames.set(id, name),
    deleteTag: (id) => {
      tagNames.delete(id);
      days.forEach((day) => day.tagIds.delete(id));
    },
  };

  return {
    state: { days, tagNames },
    isCallValid: ({ action, args }) => preconditions[action]?.(...args) ?? true,
    applyCall: ({ action, args }) => actions[action](...args),
  };
}

function toModel({ entries, tags }) {
  return {
    days: new Map(
      entries.map(({ date, mood, note, tagIds }) => [
        date,
        { mood, note, tagIds: new Set(tagIds) },
      ]),
    ),
    tagNames: new Map(tags.map(({ id, name }) => [id, name])),
  };
}

async function runOperations(operations, faults) {
  const services = createFakeServices({ journal: buildJournal() });
  const { storage, recoveryFiles, clock } = services;
  const { setItem } = storage;
  const { writeCopy } = recoveryFiles;
  storage.setItem = jest.fn(injectFaults(setItem, faults));
  recoveryFiles.writeCopy = injectFaults(writeCopy, faults);
  const store = createJournalStore(buildJournal(), createJournalRepository(services), clock);

  const statusPromises = [];
  for (const { call, interval } of operations) {
    statusPromises.push(store.getState().actions[call.action](...call.args));
    await jest.advanceTimersByTimeAsync(interval);
  }
  await jest.runAllTimersAsync();

  const writeResults = await Promise.allSettled(
    storage.setItem.mock.results.map(({ value }) => value),
  );
  storage.setItem = setItem;
  recoveryFiles.writeCopy = writeCopy;
  return { services, store, statuses: await Promise.all(statusPromises), writeResults };
}

function assertForAllRuns(checkRun) {
  const operationsArbitrary = fc.array(operationArbitrary, {
    minLength: OPERATIONS_PER_RUN,
    maxLength: OPERATIONS_PER_RUN,
  });
  return fc.assert(
    fc.asyncProperty(operationsArbitrary, faultsArbitrary, async (operations, faults) => {
      await checkRun({ operations, ...(await runOperations(operations, faults)) });
    }),
    { seed: 3, numRuns: RUN_COUNT },
  );
}

jest.setTimeout(RUN_COUNT * 1000);
jest.useFakeTimers();

test('exactly the valid calls whose write succeeded are acknowledged and stored', () =>
  assertForAllRuns(({ operations, services, statuses, writeResults }) => {
    const model = createModel();
    const expectedStatuses = operations.map(({ call }) => {
      if (!model.isCallValid(call) || writeResults.shift().status === 'rejected') return 'failed';
      model.applyCall(call);
      return 'saved';
    });

    expect(statuses).toEqual(expectedStatuses);
    expect(toModel(services.storage.journal)).toEqual(model.state);
  }));

// Decoding rejects a repeated date and a dangling tag, so equality also proves both invariants.
test('memory equals storage', () =>
  assertForAllRuns(({ services, store }) => {
    expect(services.storage.journal).toEqual(store.getState().journal);
  }));

test('the next launch makes the recovery copy equal storage', () =>
  assertForAllRuns(async ({ services }) => {
    await createJournalRepository(services).loadJournal();
    await jest.runAllTimersAsync();

    expect(services.recoveryFiles.copyText).toBe(services.storage.text);
  }));
