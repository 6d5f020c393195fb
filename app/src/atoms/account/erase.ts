import { atom } from "jotai";
import { readValue, writeValue } from "@/services/storage/stored-values";
import { servicesAtom } from "../services-atom";
import type { Store } from "../store";
import { type Farewell, farewellsAtom } from "./farewells";
import { accountAtom, tokenAtom } from "./session-atom";

/** Set when the store is to be thrown away with all that it holds in memory, and the app started afresh. */
export const isSpentAtom = atom(false);

interface Wish {
  deletion: Farewell | null;
}

/** Only notes the wish. The next start carries it out, so it is finished even if the app is closed halfway. */
export async function eraseEverything({ get, set }: Store): Promise<void> {
  const wish: Wish = { deletion: get(accountAtom) && { call: "deleteMe", token: get(tokenAtom) } };
  await writeValue(get(servicesAtom).secrets, "erase", wish);
  set(isSpentAtom, true);
}

/** Resolves to whether there was such a wish. */
export async function eraseIfWished({ get, set }: Store): Promise<boolean> {
  const { secrets, storage, offlineMap } = get(servicesAtom);
  const wish = await readValue<Wish>(secrets, "erase");
  if (!wish) return false;
  const { deletion } = wish;
  if (deletion)
    await set(farewellsAtom, (others) => [...others.filter(({ token }) => token !== deletion.token), deletion]);
  await secrets.remove("session");
  await storage.clear();
  // A damaged map database must not lock its user out of the app. Stored areas are removed again in the background.
  await offlineMap.clear().catch(console.error);
  await secrets.remove("erase");
  return true;
}
