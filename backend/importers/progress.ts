import type { ImportRun } from "./importer";

const LINE_INTERVAL_MS = 5_000;

/**
 * Prints each step with the time and memory so far, and its share every few seconds: plain lines, which suit a cron log
 * as well as a terminal.
 */
export function printProgress(): ImportRun["progress"] {
  let printed = { step: "", percent: 0, at: 0 };
  return (step, fraction = 0) => {
    const [percent, at] = [Math.floor(fraction * 100), performance.now()];
    if (step === printed.step && (percent <= printed.percent || at - printed.at < LINE_INTERVAL_MS)) return;
    const soFar = `${process.uptime().toFixed(1)} s, ${Math.round(process.memoryUsage.rss() / 2 ** 20)} MiB`;
    console.log(step === printed.step ? `${step}: ${percent} %` : `${step} … (${soFar})`);
    printed = { step, percent, at };
  };
}
