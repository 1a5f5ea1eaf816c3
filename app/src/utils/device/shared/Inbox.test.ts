import { expect, test } from 'vitest';

import { Inbox } from './Inbox';

test('events that came before any listener reach the first one, once and in order', () => {
  const inbox = new Inbox<string>();
  const [first, second]: string[][] = [[], []];

  inbox.post('launch');
  inbox.post('early');
  inbox.listen((event) => first.push(event));
  inbox.listen((event) => second.push(event));
  inbox.post('late');

  expect(first).toEqual(['launch', 'early', 'late']);
  expect(second).toEqual(['late']);
});

test('events wait again after the last listener has left', () => {
  const inbox = new Inbox<string>();
  const [gone, next]: string[][] = [[], []];

  inbox.listen((event) => gone.push(event))();
  inbox.post('between');
  inbox.listen((event) => next.push(event));

  expect(gone).toEqual([]);
  expect(next).toEqual(['between']);
});
