// Short ways to set up events, for the API and browser tests.

import { HOUR } from '@domain/rules/college-time';

export const inHours = hours => new Date(Date.now() + hours * HOUR).toISOString();

export const addEvent = (staff, fields = {}) =>
  staff.call('POST /events', {
    body: {
      kind: 'event',
      title: 'Ball',
      description: '',
      startsAt: inHours(48),
      endsAt: inHours(50),
      ...fields,
    },
  });

export const addPlace = (staff, name, fields = {}) =>
  staff.call('POST /places', {
    body: { name, description: '', lat: -37.795, lng: 144.959, category: 'building', ...fields },
  });

export const changeEvent = (staff, { id }, body) =>
  staff.call('PATCH /events/:id', { params: { id }, body });

export const seenBy = (member, { id }) => member.call('GET /events/:id', { params: { id } });

/** Gives the sign-up, whether confirmed or waitlisted. */
export const signUp = (member, { id }) =>
  member
    .call('POST /events/:id/signup', { params: { id } })
    .catch(error => error.signup ?? Promise.reject(error));

export const leave = (member, { id }) =>
  member.call('DELETE /events/:id/signup', { params: { id } });

export const attendeesOf = async (staff, { id }) =>
  (await staff.call('GET /events/:id/attendees', { params: { id }, query: { limit: 100 } })).items;

export const enrolMany = (college, length) =>
  Promise.all(Array.from({ length }, () => college.enrol()));
