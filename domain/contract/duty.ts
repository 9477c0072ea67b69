// The duty roster and the emergency contacts.

import { z } from 'zod';
import { isPhoneNumber } from '../rules/duty';
import { limits } from '../rules/limits';
import {
  day,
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

const phone = text(30, 'Enter a phone number').refine(
  isPhoneNumber,
  'Enter one number, in digits, such as 03 9000 0000'
);

const shift = z.object({
  id,
  person,
  phone: z.string(),
  startsAt: instant,
  endsAt: instant,
  repeats: z.boolean(),
});
export type Shift = z.infer<typeof shift>;

const shiftFields = z.object({ userId: id, phone, startsAt: instantInput, endsAt: instantInput });
export type ShiftFields = z.output<typeof shiftFields>;

const contactInput = z.object({
  name: text(limits.name, 'Enter a name'),
  phone,
  note: optionalText(limits.title).optional(),
});
export type ContactInput = z.infer<typeof contactInput>;

const contact = z.object({ id, name: z.string(), phone: z.string(), note: z.string() });
export type EmergencyContact = z.infer<typeof contact>;

export const dutyRoutes = {
  'GET /emergency': {
    summary: "The emergency contacts and the coming week's duty shifts",
    access: 'member',
    response: z.object({ contacts: z.array(contact), shifts: z.array(shift) }),
  },
  'GET /shifts': {
    summary: 'Shifts that have not ended, soonest first',
    access: 'staff',
    query: pageQuery,
    response: page(shift),
  },
  'POST /shifts': {
    summary: 'Adds a shift, or one each week until a day, and gives the first',
    access: 'staff',
    body: shiftFields.extend({ repeatUntil: day.optional() }),
    response: shift,
    status: 201,
  },
  'PATCH /shifts/:id': {
    summary: 'Changes one shift',
    access: 'staff',
    body: shiftFields.partial(),
    response: shift,
  },
  'DELETE /shifts/:id': {
    summary: 'Removes a shift, or it and its later repeats',
    access: 'staff',
    query: z.object({ scope: z.enum(['one', 'following']).default('one') }),
  },
  'POST /emergency-contacts': {
    summary: 'Adds a contact at the end',
    access: 'staff',
    body: contactInput,
    response: contact,
    status: 201,
  },
  'PUT /emergency-contacts/:id': {
    summary: 'Changes a contact',
    access: 'staff',
    body: contactInput,
    response: contact,
  },
  'DELETE /emergency-contacts/:id': { summary: 'Removes a contact', access: 'staff' },
} satisfies RouteTable;
