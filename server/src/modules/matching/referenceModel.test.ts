import { findInvariantViolations } from '@fairsies/dev/testing/matchingInvariants';
import { createTestItem, createTestMember, swipeItem } from '@fairsies/dev/testing/testMember';
import { startTestServer } from '@fairsies/dev/testing/testServer';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());
const members = await Promise.all([1, 2, 3].map(() => createTestMember(server)));

/** The matching rules without a database. Each method returns false when the server must refuse. */
class ReferenceModel {
  items = [];
  swipes = [];
  matches = [];
  blocks = [];

  findWantIndex(member, item) {
    return this.swipes.findIndex(
      (swipe) => swipe.member === member && swipe.item === item && swipe.direction === 'want',
    );
  }

  formMatches() {
    const pairs = this.items.flatMap((first, index) =>
      this.items.slice(index + 1).flatMap((second) => {
        const wantIndexes = [
          this.findWantIndex(first.owner, second),
          this.findWantIndex(second.owner, first),
        ].sort((a, b) => a - b);
        const isFair =
          2 * Math.min(first.value, second.value) >= Math.max(first.value, second.value);
        const rank =
          Math.abs(first.value - second.value) * 1e6 + wantIndexes[0] * 1e3 + wantIndexes[1];
        return isFair && wantIndexes[0] >= 0 ? { items: [first, second], rank } : [];
      }),
    );
    for (const { items } of pairs.sort((first, second) => first.rank - second.rank)) {
      if (items.some(({ status }) => status !== 'active')) continue;
      for (const item of items) item.status = 'matched';
      this.matches.push({ items, status: 'open', markedBy: new Set() });
    }
  }

  closeMatches(status, predicate) {
    for (const match of this.matches.filter(
      (candidate) => candidate.status === 'open' && predicate(candidate),
    )) {
      match.status = status;
      for (const item of match.items) item.status = status === 'swapped' ? 'swapped' : 'active';
    }
  }

  recordSwipe(member, item, direction) {
    const isBlocked = this.blocks.some(
      (pair) => pair.includes(member) && pair.includes(item.owner),
    );
    const isRepeated = this.swipes.some((swipe) => swipe.member === member && swipe.item === item);
    if (
      item.owner === member ||
      isBlocked ||
      isRepeated ||
      ['swapped', 'deleted'].includes(item.status)
    )
      return;
    this.swipes.push({ member, item, direction, value: item.value });
  }

  undoSwipe(member, item) {
    const isMatched = this.matches.some(
      ({ status, items }) =>
        status === 'open' &&
        items.includes(item) &&
        items.some((other) => other !== item && other.owner === member),
    );
    if (isMatched) return false;
    this.swipes = this.swipes.filter((swipe) => swipe.member !== member || swipe.item !== item);
  }

  editValue(item, value) {
    if (
      ['swapped', 'deleted'].includes(item.status) ||
      (item.status === 'matched' && value !== item.value)
    )
      return false;
    item.value = value;
    this.swipes = this.swipes.filter(
      (swipe) => swipe.item !== item || swipe.direction === 'pass' || value <= 2 * swipe.value,
    );
  }

  setStatus(item, status) {
    if (!['active', 'paused'].includes(item.status)) return false;
    item.status = status;
  }

  deleteItem(item) {
    this.closeMatches('cancelled', ({ items }) => items.includes(item));
    item.status = 'deleted';
    this.swipes = this.swipes.filter((swipe) => swipe.item !== item);
  }

  blockMember(member, otherMember) {
    if (member === otherMember) return false;
    const pair = [member, otherMember];
    this.blocks.push(pair);
    this.closeMatches('cancelled', ({ items }) => items.every(({ owner }) => pair.includes(owner)));
    this.swipes = this.swipes.filter(
      (swipe) =>
        swipe.direction === 'pass' ||
        !pair.includes(swipe.member) ||
        !pair.includes(swipe.item.owner),
    );
  }

  unblockMember(member, otherMember) {
    this.blocks = this.blocks.filter(
      ([blocker, blocked]) => blocker !== member || blocked !== otherMember,
    );
  }

  cancelMatch(member, match) {
    if (!match.items.some(({ owner }) => owner === member) || match.status === 'swapped')
      return false;
    if (match.status === 'cancelled') return;
    this.swipes[
      this.findWantIndex(
        member,
        match.items.find(({ owner }) => owner !== member),
      )
    ].direction = 'pass';
    this.closeMatches('cancelled', (candidate) => candidate === match);
  }

  markSwapped(member, match) {
    if (!match.items.some(({ owner }) => owner === member) || match.status === 'cancelled')
      return false;
    if (match.markedBy.add(member).size === 2)
      this.closeMatches('swapped', (candidate) => candidate === match);
  }
}

const updateItem = (item, body) => item.owner.api.updateItem({ params: { id: item.id }, body });

// Each operation has a weight, and returns the model's outcome and the server's request.
const OPERATIONS = {
  want: [
    30,
    ({ model, member, item }) => [model.recordSwipe(member, item, 'want'), swipeItem(member, item)],
  ],
  pass: [
    1,
    ({ model, member, item }) => [
      model.recordSwipe(member, item, 'pass'),
      swipeItem(member, item, 'pass'),
    ],
  ],
  undo: [
    4,
    ({ model, member, item }) => [
      model.undoSwipe(member, item),
      member.api.deleteSwipe({ params: { itemId: item.id } }),
    ],
  ],
  edit: [
    6,
    ({ model, item, value }) => [model.editValue(item, value), updateItem(item, { value })],
  ],
  pause: [
    3,
    ({ model, item }) => [model.setStatus(item, 'paused'), updateItem(item, { status: 'paused' })],
  ],
  resume: [
    7,
    ({ model, item }) => [model.setStatus(item, 'active'), updateItem(item, { status: 'active' })],
  ],
  delete: [
    2,
    ({ model, item }) => [
      model.deleteItem(item),
      item.owner.api.deleteItem({ params: { id: item.id } }),
    ],
  ],
  block: [
    1,
    ({ model, member, item }) => [
      model.blockMember(member, item.owner),
      member.api.createBlock({ body: { blockedId: item.owner.id } }),
    ],
  ],
  unblock: [
    3,
    ({ model, member, item }) => [
      model.unblockMember(member, item.owner),
      member.api.deleteBlock({ params: { blockedId: item.owner.id } }),
    ],
  ],
  cancel: [
    6,
    ({ model, member, match }) =>
      match
        ? [model.cancelMatch(member, match), member.api.cancelMatch({ params: { id: match.id } })]
        : [],
  ],
  swapped: [
    8,
    ({ model, member, match }) =>
      match
        ? [
            model.markSwapped(member, match),
            member.api.markMatchSwapped({ params: { id: match.id } }),
          ]
        : [],
  ],
  post: [
    3,
    ({ model, member, value }) => [
      true,
      createTestItem(member, { value }).then(({ id }) =>
        model.items.push({ id, owner: member, value, status: 'active' }),
      ),
    ],
  ],
};

const itemValue = fc.constantFrom(20, 40, 41, 50, 60, 60, 70, 80, 101, 170);
const step = fc.record({
  name: fc.oneof(
    ...Object.entries(OPERATIONS).map(([name, [weight]]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  memberIndex: fc.nat(members.length - 1),
  targetIndex: fc.nat(1000),
  value: itemValue,
});

async function expectEqualState(model) {
  const rows = await server.queryRows(`
    select id, concat_ws(' ', 'item', id, status, value) as fact from items union all
    select id, concat_ws(' ', 'swipe', swiper_id, item_id, direction) from swipes union all
    select id, concat_ws(' ', 'match', least(item_a_id, item_b_id), greatest(item_a_id, item_b_id), status) from matches`);
  const describeMatch = ({ items, status }) =>
    `match ${items
      .map(({ id }) => id)
      .sort()
      .join(' ')} ${status}`;
  const expectedFacts = [
    ...model.items.map(({ id, status, value }) => `item ${id} ${status} ${value}`),
    ...model.swipes.map(
      ({ member, item, direction }) => `swipe ${member.id} ${item.id} ${direction}`,
    ),
    ...model.matches.map(describeMatch),
  ];
  expect(rows.map(({ fact }) => fact).sort()).toEqual(expectedFacts.sort());
  for (const match of model.matches)
    match.id ??= rows.find(({ fact }) => fact === describeMatch(match)).id;
}

it(
  'agrees with the reference model after every step of random sequences',
  { timeout: 240_000 },
  async () => {
    const matchTriggers = new Set();
    const matchStatuses = new Set();

    await fc.assert(
      fc.asyncProperty(
        fc.array(itemValue, { minLength: 6, maxLength: 6 }),
        fc.array(step, { minLength: 80, maxLength: 80 }),
        async (initialValues, steps) => {
          await server.queryRows('delete from matches; delete from items; delete from blocks');
          const model = new ReferenceModel();
          const initialSteps = initialValues.map((value, index) => ({
            name: 'post',
            memberIndex: index % members.length,
            value,
          }));

          for (const { name, memberIndex, targetIndex, value } of [...initialSteps, ...steps]) {
            const [item, match] = [model.items, model.matches].map(
              (targets) => targets[targetIndex % targets.length],
            );
            const [modelOutcome, request] = OPERATIONS[name][1]({
              model,
              member: members[memberIndex],
              item,
              match,
              value,
            });
            const [{ reason }] = await Promise.allSettled([request]);
            expect(Math.floor((reason?.statusCode ?? 200) / 100), name).toBe(
              modelOutcome === false ? 4 : 2,
            );

            const matchCount = model.matches.length;
            model.formMatches();
            if (model.matches.length > matchCount) matchTriggers.add(name);
            await expectEqualState(model);
          }
          for (const { status } of model.matches) matchStatuses.add(status);
          expect(await findInvariantViolations(server)).toEqual({});
        },
      ),
      { seed: 20_270_108, numRuns: 24, unbiased: true, endOnFailure: true },
    );

    expect([...matchTriggers]).toEqual(
      expect.arrayContaining(['want', 'edit', 'resume', 'cancel']),
    );
    expect([...matchStatuses].sort()).toEqual(['cancelled', 'open', 'swapped']);
  },
);
