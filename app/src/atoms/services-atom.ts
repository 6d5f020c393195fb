import { atom } from "jotai";
import { createAnswerCache } from "@/api/answer-cache";
import type { Services } from "@/services/services";

const handedInAtom = atom<Services | null>(null);

export const servicesAtom = atom(
  (get) => {
    const services = get(handedInAtom);
    if (!services) throw new Error("The store has not been given its services.");
    return services;
  },
  (_get, set, services: Services) => set(handedInAtom, services),
);

export const queryClientAtom = atom(createAnswerCache);
