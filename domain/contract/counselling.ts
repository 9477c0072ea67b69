// Counselling slots and appointments.

import { z } from 'zod';
import { appointmentStates, slotStates } from '../rules/counselling';
import { limits } from '../rules/limits';
import { id, instant, instantInput, optionalText, page, pageQuery, person } from './fields';
import type { RouteTable } from './route';

const meeting = z.object({
  id,
  counsellorId: id,
  counsellor: person,
  startsAt: instant,
  durationMin: z.int(),
  location: z.string(),
});

const slot = meeting.extend({ state: z.enum(slotStates), can: z.object({ book: z.boolean() }) });
export type Slot = z.infer<typeof slot>;

const between = (least: number, most: number, unit: string) => {
  const rule = `Enter ${least} to ${most} ${unit}`;
  return z.int(rule).min(least, rule).max(most, rule);
};

const slotRun = z.object({
  startsAt: instantInput,
  durationMin: between(5, 480, 'minutes'),
  location: optionalText(limits.title).default(''),
  /** How many slots, one after another. */
  count: between(1, 24, 'slots').default(1),
  breakMin: between(0, 240, 'minutes').default(0),
});
export type SlotRun = z.output<typeof slotRun>;
export type SlotRunInput = z.input<typeof slotRun>;

const slotQuery = pageQuery.extend({ counsellorId: id.optional() });
export type SlotQuery = z.output<typeof slotQuery>;

const state = z.enum(appointmentStates, 'Choose cancelled, attended or no-show');

const appointment = meeting.extend({
  slotId: id,
  userId: id,
  member: person,
  note: z.string().nullable(),
  state,
  can: z.object({ cancel: z.boolean(), mark: z.boolean() }),
});
export type Appointment = z.infer<typeof appointment>;

const booking = z.object({ slotId: id, note: optionalText(limits.note).nullish() });
export type Booking = z.infer<typeof booking>;

const appointmentQuery = pageQuery.extend({
  /** `booked` runs earliest first, and the others latest first. */
  view: z.enum(['all', 'booked', 'finished'], 'Choose all, booked or finished').default('all'),
});
export type AppointmentQuery = z.output<typeof appointmentQuery>;

export const counsellingRoutes = {
  'GET /slots': {
    summary: 'Open future slots, earliest first',
    access: 'member',
    query: slotQuery,
    response: page(slot),
  },
  'POST /slots': {
    summary: 'Publishes a slot, or a run of them, and gives the first',
    access: 'counsellor',
    body: slotRun,
    response: slot,
    status: 201,
  },
  'PATCH /slots/:id': {
    summary: 'Closes an open slot of mine',
    access: 'counsellor',
    body: z.object({ state: z.literal('closed', 'A slot can only be closed') }),
    response: slot,
  },
  'GET /appointments': {
    summary: 'My appointments',
    access: 'member',
    query: appointmentQuery,
    response: page(appointment),
  },
  'POST /appointments': {
    summary: 'Books a slot',
    access: 'member',
    body: booking,
    response: appointment,
    status: 201,
  },
  'GET /appointments/:id': {
    summary: 'One appointment, for its member or its counsellor',
    access: 'member',
    response: appointment,
  },
  'PATCH /appointments/:id': {
    summary: 'Cancels an appointment. Its counsellor can also mark it attended or no-show.',
    access: 'member',
    body: z.object({ state }),
    response: appointment,
  },
  'GET /queues/appointments': {
    summary: 'Appointments with me. Empty for anyone but a counsellor.',
    access: 'staff',
    query: appointmentQuery,
    response: page(appointment),
  },
} satisfies RouteTable;
