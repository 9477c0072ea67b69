// Australian dollars, held as whole cents.

export const MOST_CLAIM_CENTS = 500_000;

/** "$1,249.90" */
export const dollars = (cents: number) =>
  `$${(cents / 100).toFixed(2).replace(/\B(?=(\d{3})+\.)/g, ',')}`;

export const amountTooSmall = 'The amount must be more than $0';
export const amountTooLarge = `The most that you can claim is ${dollars(MOST_CLAIM_CENTS)}`;

type Reading = { cents: number; problem?: undefined } | { cents?: undefined; problem: string };

/** Reads the amount of a claim as someone typed it. */
export function readAmount(typed: string): Reading {
  const figure = typed
    .normalize('NFKC')
    .trim()
    .replace(/^(AUD\s*\$?|A?U?\$)\s*|\s*AUD$/gi, '');
  if (/,\d{1,2}$/.test(figure)) return { problem: 'Put a full stop before the cents, like 12.50' };

  const parts = /^(-?)(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/.exec(figure);
  const [, minus, whole = '', fraction = ''] = parts ?? [];
  if (!whole && !fraction) return { problem: 'Enter an amount in dollars, like 12.50' };
  if (fraction.length > 2) return { problem: 'Use at most two digits for the cents' };

  const cents = Number(whole.replaceAll(',', '') + fraction.padEnd(2, '0'));
  if (minus || !cents) return { problem: amountTooSmall };
  return cents > MOST_CLAIM_CENTS ? { problem: amountTooLarge } : { cents };
}
