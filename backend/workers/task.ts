import type { Packs } from "../packs/packs";

/** Work that is too long for the request thread. Input and result are copied between threads; packs are shared. */
export interface Task<Input, Result> {
  name: string;
  /** `routing` has threads that no other work takes. `long` work, of 50 ms or more, leaves some for the rest. */
  lane?: "routing" | "long";
  run(input: Input, packs: Packs): Result | Promise<Result>;
}
