import assert from 'node:assert/strict';
import { test } from 'node:test';
import { documentFileName } from './documents.js';

for (const [title, mime, name] of [
  ['Contrôle technique 2026', 'application/pdf', 'Contrôle technique 2026.pdf'],
  ['../bills/"May"\r\n50%', 'image/jpeg', 'bills May 50.jpg'],
  ['🚗', 'image/heic', 'document.heic'],
  ['車'.repeat(100), 'image/png', `${'車'.repeat(60)}.png`],
]) {
  test(`a title becomes the safe file name ${name.slice(-30)}`, () => {
    assert.equal(documentFileName({ title, mime }), name);
  });
}
