import { Refusal } from "@gratweg/core/contract/refusal";
import { Packs, type LoadedPack } from "../packs/packs";
import { tasks } from "./tasks";

export interface TaskOrder {
  /** Without one, the thread only takes the packs. */
  name?: string;
  input?: unknown;
  /** Those in force. A pack comes whole only once a thread has asked for it, since all but its arrays is copied. */
  packs: (LoadedPack | Pick<LoadedPack, "name" | "version">)[];
}

/** An error loses its class between threads, so a refusal travels as its arguments. */
export type TaskOutcome =
  { result: unknown } | { refusal: ConstructorParameters<typeof Refusal> } | { missingPacks: string[] };

const packs = new Packs();

export default async function runTask(order: TaskOrder): Promise<TaskOutcome> {
  for (const pack of order.packs) if ("data" in pack) packs.put(pack);
  const missing = order.packs.filter((pack) => packs.record(pack)?.version !== pack.version);
  if (missing.length > 0) return { missingPacks: missing.map(({ name }) => name) };
  if (order.name === undefined) return { result: null };

  const task = tasks.find(({ name }) => name === order.name);
  if (!task) throw new Error(`The task ${order.name} is not listed in workers/tasks.ts`);
  try {
    return { result: await task.run(order.input, packs) };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: [error.status, error.code, error.message, error.details] };
    throw error;
  }
}
