// Counselling slots and appointments.

import { counsellingRoutes } from '@domain/contract/counselling';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
import { book } from './booking';
import { remindOfAppointments } from './telling';
import { changeAppointment, freeFutureAppointments } from './outcomes';
import {
  countBookedWithMe,
  listBookingsWithMe,
  listMyAppointments,
  listSlots,
  loadAppointment,
  loadSlot,
} from './queries';
import { closeSlot, publishSlots } from './slots';

export const counsellingFeature: Feature = {
  routes: implement(counsellingRoutes, {
    'GET /slots': call => listSlots(call, call.query),
    'POST /slots': async call =>
      loadSlot(call, await call.write(tx => publishSlots(tx, call.body))),
    'PATCH /slots/:id': async call =>
      loadSlot(call, await call.write(tx => closeSlot(tx, call.params.id))),
    'GET /appointments': call => listMyAppointments(call, call.query),
    'POST /appointments': async call =>
      loadAppointment(call, await call.write(tx => book(tx, call.body))),
    'GET /appointments/:id': call => loadAppointment(call, call.params.id),
    'PATCH /appointments/:id': async call =>
      loadAppointment(
        call,
        await call.write(tx => changeAppointment(tx, call.params.id, call.body.state))
      ),
    'GET /queues/appointments': call => listBookingsWithMe(call, call.query),
  }),
  jobs: [remindOfAppointments],
  manageCounts: { appointments: countBookedWithMe },
  onStandingChange: freeFutureAppointments,
};
