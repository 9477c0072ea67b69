// Recurring work. Tables hold what is due and every process polls them, so a killed process loses
// nothing. A job must therefore be safe to run in two processes at once.

import type { Runtime } from './runtime';

export interface Job {
  name: string;
  everyMs: number;
  /** A long job should return once `stopping` is aborted. */
  run(runtime: Runtime, stopping: AbortSignal): Promise<unknown>;
}

// Under a burst of writes, one run serves all the wakes of this long.
const WAKE_DELAY_MS = 100;

function schedule(job: Job, runtime: Runtime) {
  let lastRun: Promise<unknown> = Promise.resolve();
  let pendingWake: NodeJS.Timeout | undefined;
  const stopping = new AbortController();

  const runNext = ({ signal } = stopping) =>
    (lastRun = lastRun
      .then(() => {
        clearTimeout(pendingWake);
        pendingWake = undefined;
        return job.run(runtime, signal);
      })
      .catch(err => runtime.log.error({ err, job: job.name }, 'A job failed')));

  function wake() {
    if (!stopping.signal.aborted) pendingWake ??= setTimeout(runNext, WAKE_DELAY_MS);
  }
  const interval = setInterval(wake, job.everyMs);
  wake();

  function stop() {
    stopping.abort();
    clearInterval(interval);
    clearTimeout(pendingWake);
    return lastRun;
  }
  return { wake, runNext, stop };
}

export function startJobs(runtime: Runtime) {
  const jobs = runtime.features.flatMap(feature => feature.jobs ?? []);
  const schedules = new Map(jobs.map(job => [job.name, schedule(job, runtime)]));
  function named(name: string) {
    const found = schedules.get(name);
    if (!found) throw new Error(`There is no job called ${name}`);
    return found;
  }
  return {
    wake: (name: string) => named(name).wake(),
    /** Runs a job to its end, even after the schedule has stopped. */
    run: (name: string) => named(name).runNext(new AbortController()),
    stop: () => Promise.all([...schedules.values()].map(({ stop }) => stop())),
  };
}
