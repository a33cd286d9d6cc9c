import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isReservedNickname, tidyNickname } from './nicknames.js';

test('a nickname loses invisible and direction-changing characters', () => {
  assert.equal(tidyNickname('\u202eS\u200ba\u200dm\u2066\u00ad\u3164\u2800'), 'Sam');
});

test('a nickname has single spaces and composed accents', () => {
  assert.equal(tidyNickname(' Zoe\u0308 \u200b \n V '), 'Zoë V');
});

test('emoji keep their own joiners and selectors', () => {
  for (const nickname of ['Sam 👨‍👩‍👧', '❤️ Clio', '👩🏽‍🔧 Jo', '🏳️‍🌈 Al', 'Jo 🇧🇪']) {
    assert.equal(tidyNickname(nickname), nickname);
  }
});

test("a nickname cannot pose as one of the app's labels", () => {
  for (const nickname of [
    'Unregistered driver',
    'DELETED  DRIVER',
    'De1eted_dr1ver',
    'Conducteur supprime',
    'Verwijderde bestuurder',
    'Support',
    'App support team',
    'S.u.p.p.0.r.t',
    'Suрроrt',
    'Ｓｕｐｐｏｒｔ',
  ]) {
    assert.equal(isReservedNickname(nickname), true, nickname);
  }
});

test('ordinary nicknames are not reserved', () => {
  for (const nickname of ['Sam', 'Ajax supporter', 'Van driver', 'Sport 308', '🚗🚗', 'Олег']) {
    assert.equal(isReservedNickname(nickname), false, nickname);
  }
});
