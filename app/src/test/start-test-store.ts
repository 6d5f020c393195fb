import { createStore } from "jotai";
import { queryClientAtom } from "@/atoms/services-atom";
import { startStore } from "@/atoms/start-store";
import { testServices } from "./test-services";

const running = [];
afterEach(() => running.splice(0).forEach((stop) => stop()));

/** The app without its screens. Start it again with the returned services to restart it on the same device. */
export async function startTestStore(overrides = {}) {
  const services = testServices(overrides);
  const store = createStore();
  const queryClient = store.get(queryClientAtom);
  const { queries, mutations } = queryClient.getDefaultOptions();
  // React Query's clean-up timers would keep Jest from exiting.
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  const stop = await startStore(store, services);
  running.push(stop);
  return { store, services, queryClient, stop };
}
