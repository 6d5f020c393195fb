/** A fault that the operator can mend. Its message says how, and is shown without a stack. */
export class OperatorError extends Error {}

/** Runs a command's body, and exits with 1 if it fails. */
export async function runCommand(body: () => Promise<unknown>): Promise<void> {
  try {
    await body();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}

/** Exits after `stop` on the first SIGINT or SIGTERM. npm forwards a terminal's signal, so it can arrive twice. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<never> | undefined;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => {
      stopping ??= runCommand(stop).then(() => process.exit(0));
    });
  }
}
