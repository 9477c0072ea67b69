// The start and end of a command-line program.

/** A failure prints its message, without a stack, and exits with 1. */
export function runProgram(main: () => Promise<unknown>) {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}

export function onShutdown(stop: () => Promise<unknown>) {
  let stopping: Promise<unknown> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void (stopping ??= stop().then(() => process.exit())));
  }
}
