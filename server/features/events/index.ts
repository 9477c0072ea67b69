// The schedule: events, their sign-ups, and the calendar subscription.

import { eventRoutes } from '@domain/contract/events';
import { waitlistedAt } from '@domain/rules/events';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
import { conflict } from '@server/platform/http/refusal';
import {
  addAttendee,
  exportAttendees,
  listAttendees,
  removeAttendee,
  tickAttendance,
} from './attendees';
import { loadCalendarLink, resetCalendarLink, serveCalendar } from './calendar';
import { changeEvent, createEvent } from './commands';
import { countThisWeek, listEvents, loadEvent, loadSeries, loadSignup } from './queries';
import { remindOfEvents } from './reminders';
import { freeFutureSeats, leave, signUp, signUpForSeries } from './signups';

export const eventsFeature: Feature = {
  routes: implement(eventRoutes, {
    'GET /events': call => listEvents(call, call.query),
    'POST /events': async call =>
      loadEvent(call, await call.write(tx => createEvent(tx, call.body))),
    'GET /events/:id': call => loadEvent(call, call.params.id),
    'PATCH /events/:id': async call =>
      loadEvent(call, await call.write(tx => changeEvent(tx, call.params.id, call.body))),

    'POST /events/:id/signup': async call => {
      const signup = await loadSignup(call, await call.write(tx => signUp(tx, call.params.id)));
      // After the commit, so that the waitlist place is kept.
      if (signup.position) throw conflict('waitlisted', waitlistedAt(signup.position), { signup });
      return signup;
    },
    'DELETE /events/:id/signup': call => call.write(tx => leave(tx, call.params.id)),
    'GET /events/:id/series': call => loadSeries(call, call.params.id),
    'POST /events/:id/series/signup': async call =>
      loadSeries(call, await call.write(tx => signUpForSeries(tx, call.params.id))),

    'GET /events/:id/attendees': call => listAttendees(call, call.params.id, call.query),
    'GET /events/:id/attendees.csv': call => exportAttendees(call, call.params.id),
    'POST /events/:id/attendees': async call =>
      loadSignup(call, await call.write(tx => addAttendee(tx, call.params.id, call.body.userId))),
    'PATCH /events/:id/attendees/:userId': ({ write, params, body }) =>
      write(tx => tickAttendance(tx, params.id, params.userId, body.attended)),
    'DELETE /events/:id/attendees/:userId': ({ write, params }) =>
      write(tx => removeAttendee(tx, params.id, params.userId)),

    'GET /me/calendar': loadCalendarLink,
    'POST /me/calendar': call => call.write(resetCalendarLink).then(() => loadCalendarLink(call)),
    'GET /calendars/:secretId/signups.ics': call => serveCalendar(call, call.params.secretId),
  }),
  jobs: [remindOfEvents],
  manageCounts: { eventsThisWeek: countThisWeek },
  onStandingChange: freeFutureSeats,
};
