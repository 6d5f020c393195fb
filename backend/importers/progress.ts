import type { ImportRun } from "./importer";

const LINE_INTERVAL_MS = 5_000;

/** Prints each step, and its share every few seconds: plain lines, which suit a cron log as well as a terminal. */
export function printProgress(): ImportRun["progress"] {
  let printed = { step: "", at: 0 };
  return (step, fraction) => {
    const at = performance.now();
    if (step === printed.step && (fraction === undefined || at - printed.at < LINE_INTERVAL_MS)) return;
    console.log(step === printed.step ? `${step}: ${Math.floor((fraction ?? 0) * 100)} %` : `${step} …`);
    printed = { step, at };
  };
}
