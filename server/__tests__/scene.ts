// A college with one of every record, most of them one resident's, and someone of every standing.

import { DAY, HOUR } from '@domain/rules/college-time';
import { apiClient } from '../../dev/api-client';
import { pdfOfSize, upload } from '../features/files/__tests__/samples';
import { withCollegeLogin } from '../features/sign-in/__tests__/login';
import { withDevice } from './college';

export const inDays = (days, hours = 0) =>
  new Date(Date.now() + days * DAY + hours * HOUR).toISOString();
export const span = { startsAt: inDays(3), endsAt: inDays(3, 1) };
export const claim = {
  date: '2026-03-10',
  amountCents: 1250,
  category: 'travel',
  description: 'Tram',
};
export const pin = { name: 'Hall', lat: -37.8, lng: 144.9, category: 'dining' };
export const phone = '03 9000 0000';

/** The server has the production sign-in, and no job runs by itself. */
export async function gatherCast(college) {
  const { server } = await withCollegeLogin(college);
  await Promise.all([college.jobs.stop(), server.jobs.stop()]);
  async function enrol(role, fields = {}) {
    const member = await college.enrol({ role, ...fields });
    await withDevice(member);
    return { ...member, ...apiClient(server.origin, member.token) };
  }
  const cast = {
    signedOut: apiClient(server.origin),
    deactivated: await enrol('admin'),
    owner: await enrol('resident', { email: 'unsharedaddress@college.example', room: 'Ownroom9' }),
    resident: await enrol('resident'),
    staff: await enrol('staff'),
    // The owner's counsellor, and the one reader of their limited case.
    confidant: await enrol('counsellor'),
    counsellor: await enrol('counsellor'),
    admin: await enrol('admin'),
  };
  await cast.admin.call('PATCH /users/:id', { params: cast.deactivated, body: { active: false } });
  return { server, cast };
}

const add = (member, path, body?, params?) => member.call(`POST ${path}`, { body, params });
const photoOf = (member, name) => upload(member, undefined, `${name}.jpg`);

async function community({ owner, resident, staff }) {
  const [forum] = (await owner.call('GET /forums')).items;
  const thread = await add(owner, '/forums/:id/threads', { title: 'Bikes', body: 'Racks?' }, forum);
  const post = await add(owner, '/threads/:id/posts', { body: 'Anyone?' }, thread);
  await add(resident, '/threads/:id/posts', { body: 'By the gate' }, thread);
  const hiddenPost = await add(owner, '/threads/:id/posts', { body: 'hiddenpost' }, thread);
  const hiddenThread = await add(
    owner,
    '/forums/:id/threads',
    { title: 'hiddenthread', body: 'hiddenthread' },
    forum
  );
  const [opening] = (await owner.call('GET /threads/:id/posts', { params: hiddenThread })).items;
  for (const params of [hiddenPost, opening])
    await staff.call('PATCH /posts/:id', { params, body: { hidden: true } });
  await add(resident, '/posts/:id/reports', { reason: 'reportreason' }, post);
  const draftImage = await photoOf(staff, 'newsdraft');
  return {
    ...{ forum, thread, post, hiddenPost, hiddenThread, draftImage },
    report: (await staff.call('GET /reports')).items[0],
    news: await add(staff, '/news', { title: 'Ball', body: 'Soon', status: 'published' }),
    newsDraft: await add(staff, '/news', {
      title: 'newsdraft',
      body: 'newsdraft',
      status: 'draft',
      isAnnouncement: true,
      imageIds: [draftImage.id],
    }),
    document: await add(staff, '/documents', { section: 'guide', title: 'Wi-Fi', body: 'Join' }),
  };
}

async function schedule({ owner, staff, confidant }) {
  const repeat = { until: inDays(20).slice(0, 10) };
  const event = await add(staff, '/events', {
    kind: 'event',
    title: 'Fair',
    ...span,
    allDay: true,
    capacity: 5,
    repeat,
  });
  await add(owner, '/events/:id/signup', undefined, event);
  const booked = await add(confidant, '/slots', { startsAt: inDays(4), durationMin: 50 });
  return {
    event,
    place: await add(staff, '/places', pin),
    calendar: { secretId: (await add(owner, '/me/calendar')).url.split('/').at(-2) },
    slot: await add(confidant, '/slots', { startsAt: inDays(5), durationMin: 50 }),
    appointment: await add(owner, '/appointments', { slotId: booked.id, note: 'counsellingnote' }),
  };
}

async function services({ owner, staff, confidant }) {
  const [photo, receipt, draftReceipt] = [
    await photoOf(owner, 'ownrequest'),
    await upload(owner, pdfOfSize(), 'ownclaim.pdf'),
    await photoOf(owner, 'expensedraft'),
  ];
  const drafted = () =>
    add(owner, '/expenses', { ...claim, description: 'ownclaim', receiptId: receipt.id });
  async function claimed(decision?) {
    const draft = await drafted();
    await add(owner, '/expenses/:id/submit', {}, draft);
    return decision ? add(staff, `/expenses/:id/${decision}`, { note: 'Seen' }, draft) : draft;
  }
  const openCase = (words, readerIds) =>
    add(owner, '/cases', { subject: words, body: words, readerIds });
  return {
    ...{ photo, receipt, draftReceipt },
    looseFile: await photoOf(owner, 'loosefile'),
    request: await add(owner, '/requests', {
      category: 'it',
      location: 'Library',
      description: 'ownrequest',
      photoIds: [photo.id],
    }),
    openCase: await openCase('opencase', null),
    limitedCase: await openCase('limitedcase', [confidant.id]),
    draft: await add(owner, '/expenses', {
      ...claim,
      description: 'expensedraft',
      receiptId: draftReceipt.id,
    }),
    ready: await drafted(),
    submitted: await claimed(),
    approved: await claimed('approve'),
    rejected: await claimed('reject'),
  };
}

async function safety({ owner, staff }) {
  const rollCall = await add(staff, '/roll-calls', { message: 'Fire drill' });
  await owner.call('PUT /roll-calls/:id/answer', {
    params: rollCall,
    body: { answer: 'need_help', note: 'rollcallnote' },
  });
  return {
    rollCall,
    shift: await add(staff, '/shifts', { userId: staff.id, phone, ...span }),
    contact: await add(staff, '/emergency-contacts', { name: 'Porter', phone }),
  };
}

export async function setScene(college, cast) {
  const scene = {
    ...cast,
    unlisted: await college.enrol({ name: 'Unlistedname', directoryVisible: false }),
  };
  await cast.admin.call('PATCH /users/:id', { params: scene.unlisted, body: { room: 'W1' } });
  for (const part of [community, schedule, services, safety])
    Object.assign(scene, await part(cast));
  return scene;
}
