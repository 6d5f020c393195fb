import { createBaseServices } from "@/services/base-services";
import type { Services } from "@/services/services";

const nothingToDo = async (): Promise<void> => {};
const lacking = (): Promise<never> => Promise.reject(new Error("A watch has no map, pickers or share sheet."));

/** The phone's further services would bring their native libraries onto the watch. */
export function createWatchServices(serverUrl: string): Services {
  return {
    ...createBaseServices(serverUrl),
    files: { pick: lacking, clearCopies: () => {} },
    offlineMap: { start: nothingToDo, download: lacking, removeAllBut: nothingToDo, clear: nothingToDo },
    photos: { pick: lacking },
    sharing: { shareFile: lacking, shareLink: lacking },
  };
}
