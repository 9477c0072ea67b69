import type { Stage } from './stage';

export async function seedResources(_stage: Stage) {}
