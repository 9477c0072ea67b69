// The schedule, sign-ups and the calendar subscription.

import { z } from 'zod';
import { eventFilters, eventKinds, eventStatuses, signupStates } from '../rules/events';
import { limits } from '../rules/limits';
import {
  day,
  flag,
  id,
  instant,
  instantInput,
  optionalText,
  page,
  pageQuery,
  person,
  text,
} from './fields';
import type { RouteTable } from './route';

const kind = z.enum(eventKinds, 'Choose event, tutorial or support session');
const status = z.enum(eventStatuses, 'Choose scheduled or cancelled');
const state = z.enum(signupStates);

const event = z.object({
  id,
  kind,
  title: z.string(),
  description: z.string(),
  startsAt: instant,
  endsAt: instant,
  /** It then runs from midnight to midnight in the college's zone. */
  allDay: z.boolean(),
  placeId: id.nullable(),
  placeName: z.string().nullable(),
  needsSignup: z.boolean(),
  capacity: z.int().nullable(),
  signedUpCount: z.int(),
  waitlistCount: z.int(),
  status,
  seriesId: id.nullable(),
  mySignup: z.object({ state }).nullable(),
  /** My place on the waitlist, from 1. */
  myPosition: z.int().nullable(),
  can: z.object({ signUp: z.boolean(), leave: z.boolean(), edit: z.boolean() }),
});
export type CollegeEvent = z.infer<typeof event>;

const eventQuery = pageQuery.extend({
  from: instantInput.optional(),
  to: instantInput.optional(),
  filter: z.enum(eventFilters, 'Choose all, events, tutorials or mine').default('all'),
});
export type EventQuery = z.output<typeof eventQuery>;

const details = z.object({
  kind,
  title: text(limits.title, 'Give it a title'),
  description: optionalText(limits.message).optional(),
  startsAt: instantInput,
  endsAt: instantInput,
  allDay: flag.optional(),
  placeId: id.nullish(),
  needsSignup: flag.optional(),
  capacity: z
    .int('Enter a whole number')
    .min(1, 'Allow at least 1 seat')
    .max(100_000, 'Allow at most 100,000 seats')
    .nullish(),
});

const newEvent = details.extend({
  /** Weekly, up to and including `until`, without the days in `skip`. */
  repeat: z.object({ until: day, skip: z.array(day).max(60).default([]) }).optional(),
});
export type NewEvent = z.output<typeof newEvent>;
export type NewEventInput = z.input<typeof newEvent>;

const eventChange = details
  .extend({ status, scope: z.enum(['this', 'following'], 'Choose this or following') })
  .partial();
export type EventChange = z.output<typeof eventChange>;
export type EventChangeInput = z.input<typeof eventChange>;

const signup = z.object({
  id,
  eventId: id,
  userId: id,
  state,
  position: z.int().nullable(),
  createdAt: instant,
});
export type Signup = z.infer<typeof signup>;

const attendee = signup.extend({
  member: person,
  room: z.string().nullable(),
  attended: z.boolean(),
});
export type Attendee = z.infer<typeof attendee>;

/** The sessions of a series that are open for sign-up, and my places in them. */
const series = z.object({ remaining: z.int(), confirmed: z.int(), waitlisted: z.int() });
export type Series = z.infer<typeof series>;

const calendarLink = z.object({ url: z.string().nullable() });

export const eventRoutes = {
  'GET /events': {
    summary:
      'Events that overlap a period, earliest first. It runs from now unless told otherwise.',
    access: 'member',
    query: eventQuery,
    response: page(event),
  },
  'POST /events': {
    summary: 'Creates an event, or a weekly series, and gives the first',
    access: 'staff',
    body: newEvent,
    response: event,
    status: 201,
  },
  'GET /events/:id': { summary: 'One event', access: 'member', response: event },
  'PATCH /events/:id': {
    summary: 'Changes or cancels this event, or this and the following in its series',
    access: 'staff',
    body: eventChange,
    response: event,
  },

  'POST /events/:id/signup': {
    summary: 'Takes a seat. When full, saves a waitlist place and answers 409 with it as `signup`.',
    access: 'member',
    response: signup,
    status: 201,
  },
  'DELETE /events/:id/signup': { summary: 'Gives up my seat or waitlist place', access: 'member' },
  'GET /events/:id/series': {
    summary: "What remains of this event's series",
    access: 'member',
    response: series,
  },
  'POST /events/:id/series/signup': {
    summary: 'Signs up for all the remaining sessions, on the waitlist of any that are full',
    access: 'member',
    response: series,
  },

  'GET /events/:id/attendees': {
    summary: 'Those confirmed and those waiting, in the order that they signed up',
    access: 'staff',
    query: pageQuery,
    response: page(attendee),
  },
  'GET /events/:id/attendees.csv': {
    summary: 'The same, as a spreadsheet',
    access: 'staff',
    produces: 'text/csv',
  },
  'POST /events/:id/attendees': {
    summary: 'Signs a member up, also after the start',
    access: 'staff',
    body: z.object({ userId: id }),
    response: signup,
    status: 201,
  },
  'PATCH /events/:id/attendees/:userId': {
    summary: 'Ticks attendance',
    access: 'staff',
    body: z.object({ attended: flag }),
  },
  'DELETE /events/:id/attendees/:userId': {
    summary: "Cancels a member's sign-up",
    access: 'staff',
  },

  'GET /me/calendar': {
    summary: 'My calendar link, if I have made one',
    access: 'member',
    response: calendarLink,
  },
  'POST /me/calendar': {
    summary: 'Makes a calendar link. Any earlier one stops working.',
    access: 'member',
    response: calendarLink,
    status: 201,
  },
  'GET /calendars/:secretId/signups.ics': {
    summary: "A member's sign-ups as iCalendar, for whoever holds the link",
    access: 'public',
    produces: 'text/calendar',
  },
} satisfies RouteTable;
