// Every feature. Sign-in is not here: the entry point hands it in.

import type { Feature } from '../platform/feature';
import { accountsFeature } from './accounts';
import { auditFeature } from './audit';
import { feedFeature } from './feed';
import { filesFeature } from './files';
import { forumsFeature } from './forums';
import { newsFeature } from './news';
import { notificationsFeature } from './notifications';
import { peopleFeature } from './people';
import { eventsFeature } from './events';
import { counsellingFeature } from './counselling';
import { placesFeature } from './places';
import { queuesFeature } from './queues';
import { requestsFeature } from './requests';
import { casesFeature } from './cases';
import { expensesFeature } from './expenses';
import { directoryFeature } from './directory';
import { documentsFeature } from './documents';
import { dutyFeature } from './duty';
import { rollCallsFeature } from './roll-calls';
import { systemFeature } from './system';

export const features: Feature[] = [
  feedFeature,
  forumsFeature,
  newsFeature,
  notificationsFeature,
  filesFeature,
  accountsFeature,
  peopleFeature,
  auditFeature,
  eventsFeature,
  counsellingFeature,
  placesFeature,
  requestsFeature,
  casesFeature,
  expensesFeature,
  queuesFeature,
  directoryFeature,
  documentsFeature,
  dutyFeature,
  rollCallsFeature,
  systemFeature,
];
