import { sessionAtom } from "@/atoms/account/session-atom";
import { endSession } from "@/atoms/account/sign-in";
import { workOnChange } from "@/atoms/background-work";
import { tourHeadAtom, tourSessionAtom } from "@/atoms/guidance/tour-atom";
import type { Store } from "@/atoms/store";

/** An unlinked watch may be a lost one. But a tour under way is guided to its end first. */
export function forgetWhenUnlinked(store: Store): () => void {
  const session = store.get(tourSessionAtom);
  return workOnChange(store, [sessionAtom, tourHeadAtom], async () => {
    if (!store.get(sessionAtom)?.isExpired) return;
    await session.wake();
    if (!session.view.tour) await endSession(store);
  });
}
