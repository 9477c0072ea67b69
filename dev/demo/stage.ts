// The demo college's people, and a clock that can be wound back so that its history is recent.

import type { Enrolment } from '@domain/contract/people';
import { DAY, dayIn, HOUR, instantIn, MINUTE, shiftDay } from '@domain/rules/college-time';
import { devCollege, testLogins } from '../college';
import { memberAt, type Member, type startDevServer } from '../server/dev-server';

const others = {
  priya: { name: 'Priya Nair', role: 'staff', room: 'N001', department: 'Resident Tutors' },
  tom: { name: 'Tom Okafor', role: 'staff', room: 'W001', department: 'Resident Tutors' },
  bruce: { name: 'Bruce Kowalski', role: 'staff', department: 'Maintenance' },
  anita: { name: 'Anita Rossi', role: 'staff', department: 'Finance' },
  david: { name: 'David Yunupingu', role: 'counsellor', department: 'Wellbeing' },
  linh: { name: 'Linh Đặng', role: 'resident', room: 'E208', department: 'Commerce' },
  niamh: { name: "Niamh O'Connor", role: 'resident', room: 'W105', department: 'Law' },
  zoe: { name: 'Zoë Papadopoulos', role: 'resident', room: 'N012', department: 'Arts' },
  jack: { name: 'Jack Sutherland', role: 'resident', room: 'W210', department: 'Agriculture' },
  arjun: { name: 'Arjun Mehta', role: 'resident', room: 'E101', department: 'Engineering' },
  mei: { name: 'Mei Chen', role: 'resident', room: 'N114', department: 'Biomedicine' },
  omar: { name: 'Omar Haddad', role: 'resident', room: 'E305', department: 'Design' },
  tahlia: { name: 'Tahlia Walker', role: 'resident', room: 'W118', department: 'Music' },
  sione: { name: 'Sione Fifita', role: 'resident', room: 'N203', department: 'Science' },
  charlotte: {
    name: 'Charlotte Featherstonehaugh-Ng',
    role: 'resident',
    room: 'E312',
    department: 'Veterinary Medicine',
  },
} satisfies Record<string, Omit<Enrolment, 'email'>>;

export type CastName = keyof typeof others | (typeof testLogins)[number]['role'];
export type Stage = Awaited<ReturnType<typeof createStage>>;

export async function createStage(
  { origin, db }: Awaited<ReturnType<typeof startDevServer>>,
  setClock: (now: Date) => void
) {
  setClock(new Date(Date.now() - 45 * DAY));
  const cast = {} as Record<CastName, Member>;
  for (const { role, email } of testLogins) cast[role] = await memberAt(origin, db, email);
  for (const [key, member] of Object.entries(others)) {
    const email = `${key}@college.example`;
    await cast.admin.call('POST /users', { body: { ...member, email } });
    cast[key as CastName] = await memberAt(origin, db, email);
  }

  const zone = devCollege.timeZone;
  const day = (fromToday: number) => shiftDay(dayIn(zone, Date.now()), fromToday);
  return {
    cast,
    day,
    /** The instant of a wall-clock time, some days from today. */
    at: (fromToday: number, clock: string) =>
      instantIn(zone, day(fromToday), clock)?.toISOString() ?? '',
    /** What is done next happens this long before now. */
    rewind: ({ days = 0, hours = 0, minutes = 0 }) =>
      setClock(new Date(Date.now() - days * DAY - hours * HOUR - minutes * MINUTE)),
  };
}
