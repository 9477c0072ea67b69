// Every feature. Sign-in is not here: the entry point hands it in.

import type { Feature } from '../platform/feature';
import { accountsFeature } from './accounts';
import { feedFeature } from './feed';
import { filesFeature } from './files';
import { forumsFeature } from './forums';
import { newsFeature } from './news';
import { notificationsFeature } from './notifications';
import { peopleFeature } from './people';
import { systemFeature } from './system';

export const features: Feature[] = [
  feedFeature,
  forumsFeature,
  newsFeature,
  notificationsFeature,
  filesFeature,
  accountsFeature,
  peopleFeature,
  systemFeature,
];
