import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countCharacters, foldToLatinCapitals, hasControlCharacter, isBlank } from './text.js';

test('counts characters as a person does', () => {
  assert.equal(countCharacters(''), 0);
  assert.equal(countCharacters('bay 14'), 6);
  for (const one of ['🚗', '👍🏽', '👨‍👩‍👧‍👦', '🇧🇪', '1️⃣', 'e\u0301', '\r\n']) {
    assert.equal(countCharacters(one), 1, one);
  }
});

test('finds control characters and broken surrogate pairs', () => {
  for (const text of ['a\0b', '\u001b[2J', '\u007f', '\u009b', '\ud83d', 'a\ude97']) {
    assert.equal(hasControlCharacter(text), true, JSON.stringify(text));
  }
});

test('tabs, line ends and emoji are not control characters', () => {
  assert.equal(hasControlCharacter('a\tb\r\nc 👨‍👩‍👧'), false);
});

test('a text with nothing to see is blank', () => {
  for (const text of ['', ' \n\t', '\u00a0\u200b\u200d', '\u3164', '\u2800', '\ufeff\u202e']) {
    assert.equal(isBlank(text), true, JSON.stringify(text));
  }
  for (const text of ['.', '\u200b🚗']) assert.equal(isBlank(text), false, text);
});

test('folds accents, widths and look-alikes to Latin capitals, and keeps other letters', () => {
  assert.equal(foldToLatinCapitals('éčøł ａ１'), 'ECOL A1');
  assert.equal(foldToLatinCapitals('АВЕКМНОРСТХІ'), 'ABEKMHOPCTXI');
  assert.equal(foldToLatinCapitals('ΑΒΕΖΗΙΚΜΝΟΡΤΥΧ'), 'ABEZHIKMNOPTYX');
  assert.equal(foldToLatinCapitals('ж京'), 'Ж京');
});
