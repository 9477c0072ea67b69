import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dollars, readAmount } from '../money';

test.each([
  ['$1,249.90', 124990],
  ['19.99', 1999],
  ['5000', 500000],
  [' A$ 12.5 ', 1250],
  ['AUD 40', 4000],
  ['$40 aud', 4000],
  ['.50', 50],
  ['12.', 1200],
  ['１２．５０', 1250],
])('%j is %i cents', (typed, cents) => expect(readAmount(typed)).toEqual({ cents }));

test.each([
  ['5000.01', 'The most that you can claim is $5,000.00'],
  ['0', 'The amount must be more than $0'],
  ['-5', 'The amount must be more than $0'],
  ['1.005', 'Use at most two digits for the cents'],
  ['12,50', 'Put a full stop before the cents, like 12.50'],
  ['1.249,90', 'Put a full stop before the cents, like 12.50'],
  ['0,500', 'Enter an amount in dollars, like 12.50'],
  ['1e3', 'Enter an amount in dollars, like 12.50'],
  ['', 'Enter an amount in dollars, like 12.50'],
])('%j is refused: %s', (typed, problem) => expect(readAmount(typed)).toEqual({ problem }));

test('every amount reads back as it is shown', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 500_000 }), cents => {
      expect(readAmount(dollars(cents))).toEqual({ cents });
    }),
    { seed: 4, numRuns: 1000 }
  );
});
