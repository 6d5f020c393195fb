import { getHealth, getReadiness } from "@gratweg/core/contract/health";
import type { ServerContext } from "../context";
import { assertServable } from "../packs/pack-kinds";
import { listPackRecords } from "../packs/pack-repository";
import { handle, type Handler } from "./handler";

const OK = { ok: true } as const;

export function healthRouter({ db, packs }: ServerContext): Handler[] {
  return [
    handle(getHealth, () => OK),
    handle(getReadiness, async () => {
      assertServable(packs, await listPackRecords(db));
      return OK;
    }),
  ];
}
