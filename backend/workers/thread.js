// A worker thread does not inherit tsx's loader. The production build emits run-task.ts under this file's name.
import { register } from "tsx/esm/api";

register();

export default (await import("./run-task.ts")).default;
