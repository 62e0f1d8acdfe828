import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toSafeCsv } from './csv.js';

test('exported cells are never formulas, and the file is marked as UTF-8', () => {
  const csv = toSafeCsv([{ name: '=1+1', note: 'هدى;=2', handle: '@a', amount: -5 }]);
  assert.equal(csv, `\ufeffname,note,handle,amount\r\n'=1+1,"هدى;=2",'@a,-5\r\n`);
});
