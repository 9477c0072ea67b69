import type { CaseState } from '@domain/rules/cases';
import type { CastName, Stage } from './stage';

export async function seedCases({ cast, rewind }: Stage) {
  async function open(who: CastName, subject: string, body: string, readers?: CastName[]) {
    const readerIds = readers?.map(name => cast[name].id) ?? null;
    const { id } = await cast[who].call('POST /cases', { body: { subject, body, readerIds } });
    return (author: CastName, words: string, state?: CaseState) =>
      cast[author].call('POST /cases/:id/messages', {
        params: { id },
        body: { body: words, state },
      });
  }

  rewind({ days: 12 });
  const onLetter = await open(
    'resident',
    'Proof of address',
    'My bank wants a letter that says I live here. Who do I ask?'
  );
  rewind({ days: 11 });
  await onLetter('admin', 'It is signed and waiting for you at the front office.', 'resolved');

  rewind({ days: 2 });
  const onFees = await open(
    'resident',
    'Paying fees in instalments',
    "My shifts have been cut, and I can't pay this term's fees in one go. Could I spread them out?",
    ['admin', 'anita']
  );
  rewind({ hours: 20 });
  await onFees(
    'anita',
    'Of course, and thanks for telling us early. Would fortnightly or monthly suit you better?',
    'awaiting_member'
  );

  rewind({ days: 1, hours: 9 });
  const onNoise = await open(
    'mei',
    'Noise after quiet hours',
    'There has been loud music above N114 past midnight all week, and I have 8 am labs.'
  );
  rewind({ days: 1 });
  await onNoise('priya', "Sorry, Mei. I'll walk that corridor tonight.", 'awaiting_member');
  rewind({ hours: 7 });
  await onNoise('mei', 'Thank you. It started again after you left, at about 1 am.');

  rewind({ hours: 4 });
  await open('omar', 'Late dinners on studio nights', 'Can the kitchen keep a meal on Tuesdays?');
  rewind({ hours: 2 });
  await open('jack', 'Finding it hard to settle in', 'Could we have a chat some time?', [
    'counsellor',
  ]);
}
