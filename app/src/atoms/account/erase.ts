import { atom } from "jotai";
import type { Services } from "@/services/services";
import { writeValue } from "@/services/storage/stored-values";
import { servicesAtom } from "../services-atom";
import type { Store } from "../store";
import { farewellsAtom } from "./farewells";
import { accountAtom, tokenAtom } from "./session-atom";

/** Set when the store is to be thrown away with all that it holds in memory, and the app started afresh. */
export const isSpentAtom = atom(false);

/** Only notes the wish. The next start carries it out, so it is finished even if the app is closed halfway. */
export async function eraseEverything({ get, set }: Store): Promise<void> {
  const { secrets } = get(servicesAtom);
  const token = get(tokenAtom);
  if (get(accountAtom)) await writeValue(secrets, "farewells", [...get(farewellsAtom), { call: "deleteMe", token }]);
  await writeValue(secrets, "erase", true);
  set(isSpentAtom, true);
}

/** Resolves to whether there was such a wish. */
export async function eraseIfWished({ secrets, storage, offlineMap }: Services): Promise<boolean> {
  if ((await secrets.read("erase")) === null) return false;
  await secrets.remove("session");
  await storage.clear();
  await offlineMap.clear();
  await secrets.remove("erase");
  return true;
}
