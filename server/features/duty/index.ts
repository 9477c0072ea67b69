// The duty roster and the emergency contacts.

import { dutyRoutes } from '@domain/contract/duty';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
import { changeContact, createContact, deleteContact } from './contact-commands';
import { listShifts, loadContact, loadEmergency, loadShift } from './queries';
import { changeShift, createShifts, clearLeaversShifts, deleteShifts } from './shift-commands';

export const dutyFeature: Feature = {
  routes: implement(dutyRoutes, {
    'GET /emergency': loadEmergency,

    'GET /shifts': call => listShifts(call, call.query),
    'POST /shifts': async call =>
      loadShift(call, await call.write(tx => createShifts(tx, call.body))),
    'PATCH /shifts/:id': async call =>
      loadShift(call, await call.write(tx => changeShift(tx, call.params.id, call.body))),
    'DELETE /shifts/:id': call =>
      call.write(tx => deleteShifts(tx, call.params.id, call.query.scope)),

    'POST /emergency-contacts': async call =>
      loadContact(call, await call.write(tx => createContact(tx, call.body))),
    'PUT /emergency-contacts/:id': async call =>
      loadContact(call, await call.write(tx => changeContact(tx, call.params.id, call.body))),
    'DELETE /emergency-contacts/:id': call => call.write(tx => deleteContact(tx, call.params.id)),
  }),
  onStandingChange: clearLeaversShifts,
};
