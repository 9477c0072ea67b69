// Every route, with a valid request and the answer that each caller must get.

import { pdfOfSize } from '../features/files/__tests__/samples';
import { appRequest } from '../features/sign-in/__tests__/login';
import { claim, inDays, phone, pin, span } from './scene';

export const ok = 'ok';

const answers = (owner, resident, staff, confidant, counsellor, admin, outsider = 401) => ({
  ...{ signedOut: outsider, deactivated: outsider },
  ...{ owner, resident, staff, confidant, counsellor, admin },
});

const anyone = answers(ok, ok, ok, ok, ok, ok, ok);
const members = answers(ok, ok, ok, ok, ok, ok);
const staff = answers(403, 403, ok, ok, ok, ok);
const admins = answers(403, 403, 403, 403, 403, ok);
const owner = answers(ok, 404, 404, 404, 404, 404);
const ownerAndStaff = answers(ok, 404, ok, ok, ok, ok);
const ownerAndConfidant = answers(ok, 404, 404, ok, 404, 404);
const seenByStaff = answers(404, 404, ok, ok, ok, ok);
const author = answers(ok, 403, 403, 403, 403, 403);
const ownerActs = answers(ok, 404, 403, 403, 403, 403);

const row = (key, expected, params?, body?, more?) => ({
  key,
  expected,
  input: { params, body, ...more },
});
const reads = (expected, paths) => paths.split(/\s+/).map(path => row(`GET ${path}`, expected));
const words = { body: 'Some words' };
const device = { token: 'another-device', platform: 'android' };
const roster = { name: 'roster.csv', bytes: 'Name,Email\nNew Comer,new@college.example' };

const accounts = scene => [
  ...reads(anyone, '/health /college /openapi.json'),
  row('GET /auth/authorize', anyone, {}, undefined, { query: appRequest }),
  row('GET /auth/callback', anyone, {}, undefined, { query: { state: 'unknown' } }),
  row(
    'POST /auth/session',
    answers(401, 401, 401, 401, 401, 401),
    {},
    { code: 'a', codeVerifier: 'b' }
  ),
  row('DELETE /auth/session', members),
  ...reads(members, '/me /notifications /notifications/unread /directory /staff'),
  row('PATCH /me', members, {}, { roomNoteDismissed: true }),
  row('PUT /notifications/read', members, {}, {}),
  row('PUT /me/push-token', members, {}, device),
  row('DELETE /me/push-token', members, {}, device),
  row('GET /directory/:id', members, scene.owner),
  row('GET /directory/:id', seenByStaff, scene.unlisted),
  row('GET /manage/counts', staff),
  ...reads(admins, '/users /audit /manage/push'),
  row(
    'POST /users',
    admins,
    {},
    { name: 'New Comer', email: 'new@college.example', role: 'staff' }
  ),
  row('GET /users/:id', admins, scene.owner),
  row('PATCH /users/:id', admins, scene.confidant, { role: 'resident' }),
  row('POST /users/:id/retire', admins, scene.owner),
  row('POST /users/import', admins, {}, undefined, { file: roster, query: { apply: 'true' } }),
  row('POST /users/standing', admins, {}, { ids: [scene.staff.id, scene.owner.id], active: false }),
  row('POST /files', members, {}, undefined, { file: { name: 'a.pdf', bytes: pdfOfSize() } }),
  row('GET /files/:id', owner, scene.looseFile),
  row('GET /files/:id', owner, scene.draftReceipt),
  row('GET /files/:id', ownerAndStaff, scene.receipt),
  row('GET /files/:id', ownerAndStaff, scene.photo),
  row('GET /files/:id', seenByStaff, scene.draftImage),
];

const community = scene => [
  ...reads(members, '/feed /forums /documents /places'),
  ...reads(staff, '/news /reports'),
  row(
    'POST /news',
    staff,
    {},
    { title: 'Hi', ...words, status: 'published', isAnnouncement: true }
  ),
  row('GET /news/:id', members, scene.news),
  row('GET /news/:id', seenByStaff, scene.newsDraft),
  row('PATCH /news/:id', staff, scene.newsDraft, { pinned: true }),
  row('DELETE /news/:id', staff, scene.newsDraft),
  row('POST /forums', staff, {}, { name: 'Chess' }),
  row('GET /forums/:id', members, scene.forum),
  row('PATCH /forums/:id', staff, scene.forum, { name: 'Chess' }),
  row('GET /forums/:id/threads', members, scene.forum),
  row('POST /forums/:id/threads', members, scene.forum, { title: 'Hi', ...words }),
  ...[
    [members, scene.thread],
    [ownerAndStaff, scene.hiddenThread],
  ].flatMap(([readers, thread]) => [
    row('GET /threads/:id', readers, thread),
    row('PATCH /threads/:id', readers, thread, { muted: true }),
    row('GET /threads/:id/posts', readers, thread),
    row('POST /threads/:id/posts', readers, thread, words),
  ]),
  row('PATCH /threads/:id', staff, scene.thread, { locked: true }),
  row('PATCH /posts/:id', author, scene.post, words),
  row('PATCH /posts/:id', staff, scene.post, { hidden: true }),
  row('PATCH /posts/:id', ownerAndStaff, scene.hiddenPost, {}),
  row('DELETE /posts/:id', author, scene.post),
  row('DELETE /posts/:id', ownerActs, scene.hiddenPost),
  row('POST /posts/:id/reports', { ...members, owner: 403 }, scene.post, {}),
  row('POST /reports/:id/close', staff, scene.report, { hidePost: true }),
  row('POST /documents', staff, {}, { section: 'policy', title: 'Guests', ...words }),
  row('GET /documents/:id', members, scene.document),
  row('PATCH /documents/:id', staff, scene.document, words),
  row('DELETE /documents/:id', staff, scene.document),
  row('POST /places', staff, {}, pin),
  row('GET /places/:id', members, scene.place),
  row('PATCH /places/:id', staff, scene.place, { name: 'Gym' }),
  row('DELETE /places/:id', staff, scene.place),
];

const schedule = (scene, attendee = { id: scene.event.id, userId: scene.owner.id }) => [
  ...reads(members, '/events /me/calendar /slots /appointments'),
  row('POST /events', staff, {}, { kind: 'tutorial', title: 'Maths', ...span }),
  row('GET /events/:id', members, scene.event),
  row('PATCH /events/:id', staff, scene.event, { placeId: scene.place.id, scope: 'following' }),
  row('POST /events/:id/signup', members, scene.event),
  row('DELETE /events/:id/signup', members, scene.event),
  row('GET /events/:id/series', members, scene.event),
  row('POST /events/:id/series/signup', members, scene.event),
  row('GET /events/:id/attendees', staff, scene.event),
  row('GET /events/:id/attendees.csv', staff, scene.event),
  row('POST /events/:id/attendees', staff, scene.event, { userId: scene.resident.id }),
  row('PATCH /events/:id/attendees/:userId', staff, attendee, { attended: true }),
  row('DELETE /events/:id/attendees/:userId', staff, attendee),
  row('POST /me/calendar', members),
  row('GET /calendars/:secretId/signups.ics', anyone, scene.calendar),
  row(
    'POST /slots',
    answers(403, 403, 403, ok, ok, 403),
    {},
    { startsAt: inDays(9), durationMin: 30 }
  ),
  row('PATCH /slots/:id', answers(403, 403, 403, ok, 404, 403), scene.slot, { state: 'closed' }),
  row('POST /appointments', { ...members, confidant: 409 }, {}, { slotId: scene.slot.id }),
  row('GET /appointments/:id', ownerAndConfidant, scene.appointment),
  row('PATCH /appointments/:id', ownerAndConfidant, scene.appointment, { state: 'cancelled' }),
  row('PATCH /appointments/:id', { ...ownerAndConfidant, owner: 403 }, scene.appointment, {
    state: 'attended',
  }),
  row('GET /queues/appointments', staff),
];

const services = (scene, reviewers = { ...ownerAndStaff, owner: 403 }) => [
  ...reads(members, '/requests /cases /expenses /me/services'),
  ...reads(staff, '/queues/requests /queues/requests/weeks /queues/cases /me/queue-alerts'),
  ...reads(staff, '/queues/expenses /queues/expenses/export'),
  row('PATCH /me/queue-alerts', staff, {}, { it: true }),
  row('POST /requests', members, {}, { category: 'house', location: 'Hall', description: 'Dust' }),
  row('GET /requests/:id', ownerAndStaff, scene.request),
  row('PATCH /requests/:id', reviewers, scene.request, { state: 'in_progress' }),
  row('POST /requests/:id/comments', ownerAndStaff, scene.request, { comment: 'Any news?' }),
  row('POST /cases', members, {}, { subject: 'Fees', ...words, readerIds: null }),
  ...[
    [ownerAndStaff, scene.openCase],
    [ownerAndConfidant, scene.limitedCase],
  ].flatMap(([readers, record]) => [
    row('GET /cases/:id', readers, record),
    row('PATCH /cases/:id', readers, record, { state: 'resolved' }),
    row('POST /cases/:id/messages', readers, record, { body: record.subject }),
  ]),
  row('PATCH /cases/:id', { ...owner, confidant: 403 }, scene.limitedCase, {
    readerIds: [scene.confidant.id],
  }),
  row('POST /expenses', members, {}, claim),
  row('GET /expenses/:id', owner, scene.draft),
  row('GET /expenses/:id', ownerAndStaff, scene.submitted),
  row('PUT /expenses/:id', owner, scene.draft, claim),
  row('PATCH /expenses/:id', owner, scene.draft, { amountCents: 5 }),
  row('DELETE /expenses/:id', owner, scene.draft),
  row('POST /expenses/:id/submit', owner, scene.ready),
  row('POST /expenses/:id/copy', ownerActs, scene.rejected),
  row('POST /expenses/:id/approve', staff, scene.submitted, {}),
  row('POST /expenses/:id/approve', answers(403, 403, 404, 404, 404, 404), scene.draft, {}),
  row('POST /expenses/:id/reject', staff, scene.submitted, { note: 'No' }),
  row('POST /expenses/:id/pay', staff, scene.approved, {}),
  row('POST /expenses/pay', staff, {}, { ids: [scene.approved.id], reference: 'Run 7' }),
];

const safety = scene => [
  ...reads(members, '/emergency /me/roll-call'),
  ...reads(staff, '/shifts /roll-calls'),
  row('POST /shifts', staff, {}, { userId: scene.staff.id, phone, ...span }),
  row('PATCH /shifts/:id', staff, scene.shift, { userId: scene.admin.id }),
  row('DELETE /shifts/:id', staff, scene.shift),
  row('POST /emergency-contacts', staff, {}, { name: 'Nurse', phone }),
  row('PUT /emergency-contacts/:id', staff, scene.contact, { name: 'Nurse', phone }),
  row('DELETE /emergency-contacts/:id', staff, scene.contact),
  row('POST /roll-calls', answers(403, 403, 409, 409, 409, 409), {}, { message: 'A second' }),
  row('PUT /roll-calls/:id/answer', { ...owner, resident: ok }, scene.rollCall, { answer: 'safe' }),
  row('GET /roll-calls/:id', staff, scene.rollCall),
  row('GET /roll-calls/:id/entries', staff, scene.rollCall),
  row(
    'PUT /roll-calls/:id/entries/:userId',
    staff,
    { id: scene.rollCall.id, userId: scene.owner.id },
    { answer: 'safe' }
  ),
  row('GET /roll-calls/:id/export', staff, scene.rollCall),
  row('POST /roll-calls/:id/remind', staff, scene.rollCall),
  row('POST /roll-calls/:id/end', staff, scene.rollCall),
];

export const accessTable = scene =>
  [accounts, community, schedule, services, safety].flatMap(part => part(scene));
