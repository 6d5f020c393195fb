import type { Packs } from "../packs/packs";

/** Work that is too long for the request thread. Input and result are copied between threads; packs are shared. */
export interface Task<Input, Result> {
  name: string;
  run(input: Input, packs: Packs): Result | Promise<Result>;
}
