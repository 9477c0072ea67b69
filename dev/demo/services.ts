import type { Stage } from './stage';

export async function seedServices(_stage: Stage) {}
