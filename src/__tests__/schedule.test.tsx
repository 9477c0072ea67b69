import { act, screen } from 'expo-router/testing-library';
import { HOUR, shiftDay } from '@domain/rules/college-time';
import { callAs, openApp, sees, server, tap, type } from './app';

const inHours = hours => new Date(Date.now() + hours * HOUR).toISOString();

const addEvent = fields =>
  callAs('staff', 'POST /events', {
    body: { kind: 'event', title: 'Ball', startsAt: inHours(48), endsAt: inHours(49), ...fields },
  });
const signUp = (role, event) => callAs(role, 'POST /events/:id/signup', { params: event });
const addSlots = (hours, count) =>
  callAs('counsellor', 'POST /slots', {
    body: { startsAt: inHours(hours), durationMin: 50, count },
  });
const book = (role, slot) =>
  callAs(role, 'POST /appointments', { body: { slotId: slot.id, note: 'Sleep' } });

test('a waitlist place shows its position, and a promotion arrives live', async () => {
  const event = await addEvent({ capacity: 1 });
  await signUp('admin', event);
  const { live } = await openApp('resident', `/events/${event.id}`);
  await tap('Join waitlist');
  await sees('Waitlist · 1st');
  await callAs('admin', 'DELETE /events/:id/signup', { params: event });
  act(() => live.emit('signup:promoted', { eventId: event.id }));
  await sees('Going');
});

test('the filter sheet narrows the agenda, and one tap signs up for a series', async () => {
  await addEvent();
  await addEvent({
    kind: 'support_session',
    title: 'Essay clinic',
    repeat: { until: shiftDay(inHours(48).slice(0, 10), 17) },
  });
  await openApp('resident', '/schedule');
  await tap('Agenda', 'radio');
  await sees('Ball');
  await tap('Filter');
  await tap(/Tutorials and support sessions/);
  await sees('Essay clinic');
  expect(screen.queryByText('Ball')).toBeNull();
  await tap(/Essay clinic/);
  await tap('Sign up for all remaining (3)');
  await sees("You're going to 3 sessions");
});

test('offline, my sign-ups and their details open, and cancelling is blocked', async () => {
  await addEvent({ title: 'Term', startsAt: inHours(-48) });
  await signUp('resident', await addEvent({ description: 'Black tie' }));
  await openApp('resident', '/schedule');
  await sees('Term');
  server.network.failure = 'ERR_NETWORK';
  await tap('Agenda', 'radio');
  await tap('My sign-ups', 'radio');
  await tap(/Ball/);
  await sees('Black tie');
  await tap('Cancel sign-up');
  await sees("You're offline; try again");
});

test('the event form puts a bad capacity beside its field, and keeps what was typed', async () => {
  await openApp('staff', '/manage/events');
  await tap('New event');
  await type('Title', 'Trivia');
  for (const [capacity, answer] of [
    ['ten', 'Enter a number'],
    ['0', 'Allow at least 1 seat'],
    ['8', 'Added to the schedule'],
  ]) {
    await type('Capacity', capacity);
    await tap('Add to the schedule');
    await sees(answer);
  }
  await tap(/Trivia/);
  await sees('8 seats left');
});

test('when a slot is just taken, the note is kept for the next choice', async () => {
  await addSlots(72, 2);
  await openApp('resident', '/counselling');
  await tap(/with Grace Whitlam/);
  await type('Note (optional)', 'About exams');
  await book('admin', (await callAs('admin', 'GET /slots')).items[1]);
  await tap('Book appointment');
  await sees('Slot just taken');
  await tap('Back to open slots');
  await tap(/with Grace Whitlam/);
  await tap('Book appointment');
  await sees('Appointment booked');
  expect((await callAs('resident', 'GET /appointments')).items).toMatchObject([
    { note: 'About exams' },
  ]);
});

test('a counsellor records attendance and publishes a run of slots', async () => {
  await book('resident', await addSlots(-1, 1));
  await openApp('counsellor', '/manage/counselling');
  await sees('Sleep');
  await tap('Attended');
  await sees('No appointments');
  await tap('New slots');
  await type('Slots in a row', '3');
  await tap('Publish');
  await sees('3 slots published');
  await sees('12:00 pm');
});
