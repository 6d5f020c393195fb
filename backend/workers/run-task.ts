import { Refusal } from "@gratweg/core/contract/refusal";
import { Packs, type LoadedPack } from "../packs/packs";
import { tasks } from "./tasks";

export interface TaskOrder {
  name: string;
  input: unknown;
  packs: LoadedPack[];
}

/** An error loses its class between threads, so a refusal travels as its arguments. */
export type TaskOutcome = { result: unknown } | { refusal: ConstructorParameters<typeof Refusal> };

const packs = new Packs();

export default async function runTask(order: TaskOrder): Promise<TaskOutcome> {
  const task = tasks.find(({ name }) => name === order.name);
  if (!task) throw new Error(`The task ${order.name} is not listed in workers/tasks.ts`);
  for (const pack of order.packs) packs.put(pack);
  try {
    return { result: await task.run(order.input, packs) };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: [error.status, error.code, error.message, error.details] };
    throw error;
  }
}
