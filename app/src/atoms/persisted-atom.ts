import { atom, type SetStateAction, type WritableAtom } from "jotai";
import type { z } from "zod";
import { i18n } from "@/i18n/i18n";
import { removeAll } from "@/services/storage/storage";
import { readValues, writeValue } from "@/services/storage/stored-values";
import { servicesAtom } from "./services-atom";
import { shownSnackbarAtom } from "./snackbar-atom";

const PREFIX = "state/";

const loadedValuesAtom = atom(new Map<string, unknown>());

/** Sets every persisted atom to what the device holds. */
export const loadPersistedAtom = atom(null, async (get, set) => {
  set(loadedValuesAtom, await readValues(get(servicesAtom).storage, PREFIX));
});

/** Stores what a persisted atom is about to be set to, for a value that must not show before it would survive a restart. */
export const persistAheadAtom = atom(null, (get, _set, name: string, value: unknown) =>
  // Setting the atom writes once more, and tells the user of a failure.
  writeValue(get(servicesAtom).storage, PREFIX + name, value).catch(() => undefined),
);

const forgottenPrefixesAtom = atom<string[]>([]);

/** Puts the persisted atoms whose names start with a prefix back to their initial values. */
export const forgetPersistedAtom = atom(null, async (get, set, prefix: string) => {
  set(forgottenPrefixesAtom, (prefixes) => [...prefixes, prefix]);
  await removeAll(get(servicesAtom).storage, PREFIX + prefix);
});

/**
 * An atom that survives restarts. It is loaded before the first render, so it reads like any other.
 * One whose name starts with `ACCOUNT_PREFIX` is forgotten when its user signs out.
 */
export function persistedAtom<Value>(
  name: string,
  schema: z.ZodType<Value>,
  initial: NoInfer<Value>,
): WritableAtom<Value, [SetStateAction<Value>], void> {
  const key = PREFIX + name;
  const timesForgottenAtom = atom(
    (get) => get(forgottenPrefixesAtom).filter((prefix) => name.startsWith(prefix)).length,
  );
  const cellAtom = atom((get) => {
    const loaded = get(loadedValuesAtom);
    const stored = get(timesForgottenAtom) === 0 && loaded.has(key) ? schema.safeParse(loaded.get(key)) : null;
    return atom(stored?.success ? stored.data : initial);
  });

  return atom(
    (get) => get(get(cellAtom)),
    (get, set, update) => {
      const cell = get(cellAtom);
      const before = get(cell);
      set(cell, update);
      if (Object.is(get(cell), before)) return;
      writeValue(get(servicesAtom).storage, key, get(cell)).catch(() => {
        set(shownSnackbarAtom, { text: i18n.t("errors.storage") });
      });
    },
  );
}
