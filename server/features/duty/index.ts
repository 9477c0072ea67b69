// The duty roster and the emergency contacts.

import { dutyRoutes } from '@domain/contract/duty';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
import { addContact, changeContact, removeContact } from './contact-commands';
import { listShifts, loadContact, loadEmergency, loadShift } from './queries';
import { addShifts, changeShift, clearLeaversShifts, removeShifts } from './shift-commands';

export const dutyFeature: Feature = {
  routes: implement(dutyRoutes, {
    'GET /emergency': loadEmergency,

    'GET /shifts': call => listShifts(call, call.query),
    'POST /shifts': async call => loadShift(call, await call.write(tx => addShifts(tx, call.body))),
    'PATCH /shifts/:id': async call =>
      loadShift(call, await call.write(tx => changeShift(tx, call.params.id, call.body))),
    'DELETE /shifts/:id': call =>
      call.write(tx => removeShifts(tx, call.params.id, call.query.scope)),

    'POST /emergency-contacts': async call =>
      loadContact(call, await call.write(tx => addContact(tx, call.body))),
    'PUT /emergency-contacts/:id': async call =>
      loadContact(call, await call.write(tx => changeContact(tx, call.params.id, call.body))),
    'DELETE /emergency-contacts/:id': call => call.write(tx => removeContact(tx, call.params.id)),
  }),
  onStandingChange: clearLeaversShifts,
};
