import type { Me } from '@domain/contract/accounts';
import type { Appointment, AppointmentQuery, Slot } from '@domain/contract/counselling';
import { appointmentAbilities, slotJustTaken, slotTimes } from '@domain/rules/counselling';
import { byId, MemoryRefusal, newId, pageOf, personOf, type MemoryHandlers } from './handlers';

const present = (appointment: Omit<Appointment, 'can'>, member: Me): Appointment => ({
  ...appointment,
  can: appointmentAbilities(member, appointment, new Date()),
});

export function counsellingInMemory(): MemoryHandlers {
  const slots: Slot[] = [];
  const appointments: Omit<Appointment, 'can'>[] = [];

  const listAs =
    (party: 'userId' | 'counsellorId') =>
    ({ member, query }: { member: Me; query: AppointmentQuery }) => {
      const wantsBooked = query.view === 'booked';
      const shown = appointments
        .filter(
          row =>
            row[party] === member.id &&
            (query.view === 'all' || wantsBooked === (row.state === 'booked'))
        )
        .sort((a, b) => a.startsAt.localeCompare(b.startsAt) * (wantsBooked ? 1 : -1));
      return pageOf(
        shown.map(row => present(row, member)),
        query
      );
    };

  return {
    'GET /slots': ({ member, query }) => {
      const open = slots.filter(
        ({ state, counsellorId }) =>
          state === 'open' && counsellorId === (query.counsellorId ?? counsellorId)
      );
      return pageOf(
        open.map(slot => ({ ...slot, can: { book: slot.counsellorId !== member.id } })),
        query
      );
    },
    'POST /slots': ({ member, body }) => {
      const id = newId();
      slotTimes(body).forEach(({ startsAt }, index) =>
        slots.push({
          ...body,
          id: index ? newId() : id,
          counsellorId: member.id,
          counsellor: personOf(member),
          state: 'open',
          can: { book: false },
          startsAt: startsAt.toISOString(),
        })
      );
      slots.sort((a, b) => a.startsAt.localeCompare(b.startsAt));
      return byId(slots, id);
    },
    'PATCH /slots/:id': ({ params, body }) => Object.assign(byId(slots, params.id), body),
    'GET /appointments': listAs('userId'),
    'GET /queues/appointments': listAs('counsellorId'),
    'GET /appointments/:id': ({ member, params }) => present(byId(appointments, params.id), member),
    'POST /appointments': ({ member, body: { slotId, note } }) => {
      const slot = byId(slots, slotId);
      if (slot.state !== 'open')
        throw new MemoryRefusal(409, { code: 'slot_taken', message: slotJustTaken });
      slot.state = 'booked';
      const appointment = {
        ...slot,
        id: newId(),
        slotId,
        userId: member.id,
        member: personOf(member),
        note: note || null,
        state: slot.state,
      };
      appointments.push(appointment);
      return present(appointment, member);
    },
    'PATCH /appointments/:id': ({ member, params, body }) => {
      const appointment = Object.assign(byId(appointments, params.id), body);
      if (body.state === 'cancelled')
        byId(slots, appointment.slotId).state =
          member.id === appointment.userId ? 'open' : 'closed';
      return present(appointment, member);
    },
  };
}
