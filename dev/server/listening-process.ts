import { spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { OperatorError } from "@gratweg/backend/command";

const POLL_INTERVAL_MS = 50;

interface ProcessOptions {
  title: string;
  /** Node's arguments. */
  args: string[];
  /** Answers with 200 once the process is ready. */
  readyUrl: string;
  cwd?: string;
  env: Record<string, string>;
}

export interface ListeningProcess {
  pid?: number;
  ready: Promise<void>;
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

/** Starts a Node program that serves HTTP, and never lets it outlive this process. */
export function startListeningProcess({ title, args, readyUrl, cwd, env }: ProcessOptions): ListeningProcess {
  const child = spawn(process.execPath, args, { cwd, env: { ...process.env, ...env }, stdio: "inherit" });
  const exited = once(child, "exit");
  process.once("exit", () => child.kill());

  async function waitUntilReady(): Promise<void> {
    while (child.exitCode === null && child.signalCode === null) {
      const response = await fetch(readyUrl).catch(() => undefined);
      if (response?.ok) return;
      await sleep(POLL_INTERVAL_MS);
    }
    throw new OperatorError(`${title} stopped before it was ready.`);
  }

  return {
    pid: child.pid,
    ready: waitUntilReady(),
    exited,
    stop: async () => {
      child.kill();
      await exited;
    },
  };
}
