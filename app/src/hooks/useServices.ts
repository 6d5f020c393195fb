import { useAtomValue } from "jotai";
import { servicesAtom } from "@/atoms/services-atom";
import type { Services } from "@/services/services";

export function useServices(): Services {
  return useAtomValue(servicesAtom);
}
