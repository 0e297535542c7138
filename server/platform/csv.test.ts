import { expect, test } from 'vitest';
import { toCsv } from './csv';

test('formulas stay text, and losses stay numbers', () => {
  const csv = toCsv([['=1+1', '-5 for you', { figure: '-12.50' }, -3, null, 'a\nb', 'a;=b']]);
  expect(csv).toBe(`\uFEFF'=1+1,'-5 for you,-12.50,-3,,"a\nb","a;=b"\r\n`);
});
