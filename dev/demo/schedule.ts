import type { Stage } from './stage';

export async function seedSchedule(_stage: Stage) {}
