import { deleteMe, signOut } from "@gratweg/core/contract/account";
import { Refusal } from "@gratweg/core/contract/refusal";
import { atom } from "jotai";
import { readValue, writeValue } from "@/services/storage/stored-values";
import { servicesAtom } from "../services-atom";
import type { Store } from "../store";

const CALLS = { signOut, deleteMe };

/** The last call of an account that has left the device. It lies among the secrets, which outlast an erased storage. */
export interface Farewell {
  call: keyof typeof CALLS;
  /** Null once the server has refused it: a deletion is then unconfirmed, which its user has to be told. */
  token: string | null;
}

const heldAtom = atom<Farewell[]>([]);

export const farewellsAtom = atom(
  (get) => get(heldAtom),
  async (get, set, change: (farewells: Farewell[]) => Farewell[]) => {
    const { secrets } = get(servicesAtom);
    set(heldAtom, change);
    await (get(heldAtom).length > 0 ? writeValue(secrets, "farewells", get(heldAtom)) : secrets.remove("farewells"));
  },
);

export async function loadFarewells({ get, set }: Store): Promise<void> {
  set(heldAtom, (await readValue<Farewell[]>(get(servicesAtom).secrets, "farewells")) ?? []);
}

async function sendEach({ get, set }: Store): Promise<void> {
  for (const { call, token } of get(farewellsAtom)) {
    if (token === null) continue;
    const left: Farewell[] = [];
    try {
      await get(servicesAtom).api.call(CALLS[call], {}, { token });
    } catch (error) {
      if (!(error instanceof Refusal) || error.status !== 401) throw error;
      // Either an earlier try got through, or the session had ended. The server cannot say which.
      if (call === "deleteMe") left.push({ call, token: null });
    }
    await set(farewellsAtom, (farewells) => farewells.flatMap((other) => (other.token === token ? left : [other])));
  }
}

const sendingAtom = atom<{ done: Promise<void> } | null>(null);

/** Rejects while one of them cannot be delivered. Calls wait their turn, so none is sent twice. */
export function sendFarewells(store: Store): Promise<void> {
  const send = (): Promise<void> => sendEach(store);
  const done = store.get(sendingAtom)?.done.then(send, send) ?? send();
  store.set(sendingAtom, { done });
  return done;
}
