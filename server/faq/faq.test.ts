import { MAX_FAQ_ENTRIES } from '@halbeej/core/faq/api';
import { byTopic } from '@halbeej/core/faq/topics';
import { beforeEach, expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { newPerson } from '../../test/support/people';

const server = await emptyShop();
const staff = await newPerson(server, 'staff');
beforeEach(async () => void (await server.sql('delete from faq_entries')));

const add = (question, topic = { en: 'Delivery' }) =>
  staff.post('/staff/faq', { topic, question: { en: question }, answer: { en: 'Yes', hi: 'हाँ' } });
const listed = async () => (await server.guest.get('/faq')).items;
const questions = async () => (await listed()).map(({ question }) => question.en);

test('a guest reads the FAQ by topic, however staff typed the topic each time', async () => {
  await add('When?');
  await add('Cash?', { en: 'Payments' });
  await add('Where?', { en: ' delivery ', hi: 'डिलीवरी' });
  expect(byTopic(await listed())).toMatchObject([
    { name: { en: 'Delivery', hi: 'डिलीवरी' }, entries: [{ order: 1 }, { order: 3 }] },
    { name: { en: 'Payments' }, entries: [{ answer: { hi: 'हाँ' } }] },
  ]);
});

test('an edit made on a stale copy is refused, and the first edit stands', async () => {
  const entry = await add('When?');
  await staff.put(`/staff/faq/${entry.id}`, { ...entry, question: { en: 'How soon?' } });
  const late = await staff.try.put(`/staff/faq/${entry.id}`, {
    ...entry,
    question: { en: 'Why?' },
  });
  expect(late.code).toBe('stale_edit');
  expect(await questions()).toEqual(['How soon?']);
});

test('reordering does not make an open edit stale, but is refused on a stale list', async () => {
  const [a, b, c] = [await add('A'), await add('B'), await add('C')];
  const openedIds = [a.id, b.id, c.id];
  const reorder = (ids) => staff.try.post('/staff/faq/order', { openedIds, ids });

  expect((await reorder([c.id, c.id, a.id])).code).toBe('malformed');
  expect((await reorder([c.id, a.id, b.id])).status).toBe(200);
  expect((await reorder([b.id, a.id, c.id])).code).toBe('stale_edit');
  await staff.put(`/staff/faq/${a.id}`, { ...a, question: { en: 'A2' } });
  await staff.delete(`/staff/faq/${b.id}`);
  await add('D');
  expect(await questions()).toEqual(['C', 'A2', 'D']);
});

test('a full FAQ still comes in one reply, and takes no more', async () => {
  for (let count = 0; count < MAX_FAQ_ENTRIES; count++) await add(`Question ${count}`);
  await expect(add('One more')).rejects.toThrow('too_many_questions');
  expect(await listed()).toHaveLength(MAX_FAQ_ENTRIES);
});
