import type { RouteInput } from '@domain/contract';
import type { RequestChange } from '@domain/contract/requests';
import type { RequestCategory } from '@domain/rules/queues';
import { uploadDrawing } from './pictures';
import type { CastName, Stage } from './stage';

const ceilingStain = `<rect width="1200" height="800" fill="#F3EFE6"/><rect y="430" width="1200" height="370" fill="#DCD5C6"/>
  <rect x="700" y="500" width="380" height="320" fill="#BFE0EE" stroke="#FFF" stroke-width="24"/>
  <ellipse cx="560" cy="260" rx="290" ry="130" fill="#D9BF92"/><ellipse cx="580" cy="280" rx="170" ry="70" fill="#B99764"/>
  <path d="M580 380q40 70 0 80q-40-10 0-80M580 560q40 70 0 80q-40-10 0-80" fill="#5FA8D3"/>`;

/** Who asked, for what and where, and how many days ago it was opened and resolved. */
const finished: [CastName, RequestCategory, string, string, number, number][] = [
  ['jack', 'maintenance', 'W210', "Heater won't turn off", 29, 27],
  ['mei', 'it', 'Library', 'Printer jams on double-sided jobs', 28, 22],
  ['omar', 'house', 'E305', 'Missed the linen change', 23, 21],
  ['sione', 'maintenance', 'Gym', 'Rowing machine strap is frayed', 22, 16],
  ['tahlia', 'maintenance', 'Music Room', 'Piano stool has a loose leg', 21, 15],
  ['arjun', 'it', 'E101', "Swipe card doesn't open the bike shed", 15, 14],
  ['linh', 'house', 'East Wing kitchen', 'Out of dishwashing liquid', 9, 8],
  ['charlotte', 'maintenance', 'E312', 'Flyscreen is torn', 8, 3],
  ['resident', 'maintenance', 'E214', 'Dripping tap', 6, 1],
];

export async function seedRequests({ cast, rewind }: Stage) {
  async function raise(who: CastName, body: RouteInput<'POST /requests'>['body']) {
    const { id } = await cast[who].call('POST /requests', { body });
    return (actor: CastName, change: RequestChange) =>
      cast[actor].call('PATCH /requests/:id', { params: { id }, body: change });
  }

  for (const [who, category, location, description, opened, resolved] of finished) {
    const worker = category === 'it' ? 'staff' : 'bruce';
    rewind({ days: opened });
    const act = await raise(who, { category, location, description });
    rewind({ days: resolved, hours: 3 });
    await act(worker, { state: 'in_progress' });
    rewind({ days: resolved });
    await act(worker, { state: 'resolved', comment: 'All done. Let me know if it comes back.' });
    if (resolved > 7) await act(who, { state: 'closed' });
  }

  rewind({ days: 2, hours: 3 });
  const onWifi = await raise('resident', {
    category: 'it',
    location: 'E214',
    description: 'Wi-Fi drops at night. It cuts out every few minutes from about 9 pm.',
    mayEnter: true,
  });
  rewind({ days: 1, hours: 20 });
  await onWifi('staff', { state: 'in_progress', comment: 'Is it your phone as well?' });
  rewind({ days: 1, hours: 18 });
  await onWifi('resident', { comment: 'Yes, and Linh down the corridor has it too.' });

  rewind({ days: 1, hours: 2 });
  await raise('arjun', {
    category: 'maintenance',
    location: 'East Wing',
    description: 'Stair light out. It is the one between levels 1 and 2.',
  });
  rewind({ hours: 5 });
  await raise('zoe', {
    category: 'house',
    location: 'N012',
    description: 'Extra linen for a guest',
    mayEnter: true,
  });
  rewind({ minutes: 25 });
  await raise('niamh', {
    category: 'maintenance',
    location: 'W105',
    description: "Ceiling leak. Water is dripping beside the window. I've put a bin under it.",
    photoIds: [await uploadDrawing(cast.niamh, ceilingStain)],
    urgent: true,
    mayEnter: true,
  });
}
