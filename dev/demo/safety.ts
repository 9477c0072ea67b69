import type { Stage } from './stage';

export async function seedSafety(_stage: Stage) {}
