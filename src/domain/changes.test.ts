import { buildChange, buildStagedTender } from '../../test/factories';

import { groupChangesByDay, listChangeItems } from './changes';

test('omits the changes of tenders without a stage', () => {
  expect(listChangeItems([buildChange({ tenderId: 'other' })], [buildStagedTender()])).toEqual([]);
});

test('marks the changes after lastReadChangeId as unread', () => {
  const changes = [buildChange({ id: 5 }), buildChange({ id: 4 })];

  const items = listChangeItems(changes, [buildStagedTender({}, { lastReadChangeId: 4 })]);

  expect(items.map(({ isUnread }) => isUnread)).toEqual([true, false]);
});

test('groups changes by Warsaw day, newest first', () => {
  const changes = [
    buildChange({ id: 1, publishedAt: '2027-01-11T22:30:00Z' }),
    buildChange({ id: 2, publishedAt: '2027-01-11T23:30:00Z' }),
    buildChange({ id: 3, publishedAt: '2027-01-12T10:00:00Z' }),
  ];

  expect(groupChangesByDay(listChangeItems(changes, [buildStagedTender()]))).toMatchObject([
    { date: '2027-01-12', data: [{ change: { id: 3 } }, { change: { id: 2 } }] },
    { date: '2027-01-11', data: [{ change: { id: 1 } }] },
  ]);
});
