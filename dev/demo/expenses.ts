import type { ExpenseCategory } from '@domain/rules/expenses';
import { dollars } from '@domain/rules/money';
import type { Member } from '../server/dev-server';
import { drawPdf } from './pdf';
import { uploadDrawing } from './pictures';
import type { CastName, Stage } from './stage';

const notes = {
  approve: '',
  reject: 'This is the card slip. Please send the tax invoice, which shows the GST.',
  pay: 'EFT 20418',
};
type Decision = keyof typeof notes;

/** Who claimed, how many days ago, how much and for what, and what finance has done since. */
const claims: [CastName, number, number, ExpenseCategory, string, Decision[]][] = [
  ['resident', 16, 1995, 'supplies', 'Name tags', ['approve', 'pay']],
  ['resident', 11, 3100, 'travel', 'Taxi', ['reject']],
  ['resident', 5, 8450, 'event', 'Corridor supper', ['approve']],
  ['sione', 4, 21600, 'travel', 'Minibus fuel for the regatta', ['approve']],
  ['linh', 3, 4275, 'supplies', 'Netball bibs', []],
  ['resident', 2, 5810, 'supplies', 'Paint for the set', []],
  ['tahlia', 1, 12000, 'other', 'Piano tuning', []],
];

const receiptFor = (item: string, cents: number, date: string) =>
  `<rect width="1200" height="800" fill="#B9A38A"/><rect x="250" y="30" width="700" height="740" fill="#FFFDF8"/>
  <g font-family="monospace" font-size="36" fill="#333" text-anchor="middle">
  <text x="600" y="140" font-size="56" font-weight="bold">TAX INVOICE</text><text x="600" y="210">${date}</text>
  <text x="600" y="370">${item}</text><text x="600" y="570" font-size="60" font-weight="bold">TOTAL ${dollars(cents)}</text>
  <text x="600" y="650">Includes GST ${dollars(cents / 11)}</text></g>
  <path d="M300 270h600M300 450h600" stroke="#333" stroke-width="3" stroke-dasharray="12"/>`;

async function uploadInvoice(member: Member, heading: string, cents: number) {
  const bytes = drawPdf('Tax invoice', [{ heading, paragraphs: [`Total ${dollars(cents)}`] }]);
  return (await member.call('POST /files', { file: { bytes, name: 'invoice.pdf' } })).id;
}

export async function seedExpenses({ cast, day, rewind }: Stage) {
  for (const [who, days, amountCents, category, description, decisions] of claims) {
    const date = day(-days - 1);
    rewind({ days });
    const receiptId =
      category === 'other'
        ? await uploadInvoice(cast[who], description, amountCents)
        : await uploadDrawing(cast[who], receiptFor(description, amountCents, date));
    const { id } = await cast[who].call('POST /expenses', {
      body: { date, amountCents, category, description, receiptId },
    });
    await cast[who].call('POST /expenses/:id/submit', { params: { id } });
    for (const [step, decision] of decisions.entries()) {
      rewind({ days: days - step - 1 });
      await cast.anita.call(`POST /expenses/:id/${decision}`, {
        params: { id },
        body: { note: notes[decision] },
      });
    }
  }
  rewind({ hours: 3 });
  await cast.resident.call('POST /expenses', {
    body: { date: day(-1), amountCents: 1240, category: 'travel', description: 'Tram to debate' },
  });
}
