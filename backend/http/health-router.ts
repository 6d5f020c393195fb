import { getHealth, getReadiness } from "@gratweg/core/contract/health";
import { Refusal } from "@gratweg/core/contract/refusal";
import type { ServerContext } from "../context";
import { listPackRecords } from "../packs/pack-repository";
import { handle, type Handler } from "./handler";

const OK = { ok: true } as const;

export function healthRouter({ db, packs }: ServerContext): Handler[] {
  return [
    handle(getHealth, () => OK),
    handle(getReadiness, async () => {
      const missing = (await listPackRecords(db)).find((record) => !packs.record(record));
      if (missing) throw new Refusal(503, "pack_unreadable", `The ${missing.name} pack is not loaded.`);
      return OK;
    }),
  ];
}
