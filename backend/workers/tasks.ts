import type { Task } from "./task";

export const tasks: Task<unknown, unknown>[] = [];
