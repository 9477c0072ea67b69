// Fills the demo college through the API, so that everything in it follows the rules.

import { startDevServer } from '../server/dev-server';
import { seedCommunity } from './community';
import { readOldNotifications } from './inboxes';
import { seedSchedule } from './schedule';
import { seedServices } from './services';
import { seedResources } from './resources';
import { seedSafety } from './safety';
import { createStage } from './stage';

const seeds = [
  seedCommunity,
  seedSchedule,
  seedServices,
  seedResources,
  seedSafety,
  readOldNotifications,
];

export async function seedDemoCollege(databaseUrl: string) {
  let now = new Date();
  const server = await startDevServer(databaseUrl, { clock: () => now });
  const stage = await createStage(server, instant => (now = instant));
  for (const seed of seeds) {
    stage.rewind({ days: 30 });
    await seed(stage);
  }
  await server.stop();
}
