import { saveRecording } from "@gratweg/core/contract/activities";
import type { InputOf } from "@gratweg/core/contract/endpoint";
import { Refusal } from "@gratweg/core/contract/refusal";
import { ACTIVITY_CALLS } from "@/api/activities";
import { i18n } from "@/i18n/i18n";
import type { LiveTour } from "@/services/guidance/live-tour";
import type { EditKind } from "../offline/edit-kind";

const GONE = 410;

export type Recording = InputOf<typeof saveRecording>;

export const recordingEdit: EditKind<Recording> = {
  name: "recording",
  describe: ({ name }) => name ?? i18n.t("guidance:finish.recording"),
  invalidates: ACTIVITY_CALLS,
  send: (recording, { call }) =>
    call(saveRecording, recording).catch((error: unknown) => {
      // It arrived at an earlier try, and has been deleted since.
      if (!(error instanceof Refusal && error.status === GONE)) throw error;
    }),
};

/** Without heights: the server takes them from the terrain, which is far steadier than a phone's. */
export function recordingOf({ head, track }: LiveTour): Recording {
  const rounded = (degrees: number): number => Number(degrees.toFixed(6));
  return {
    id: head.id,
    sport: head.sport,
    name: head.route?.name ?? undefined,
    track: track.map(({ lat, lon, time, hr, resumes }) => {
      return { lat: rounded(lat), lon: rounded(lon), t: new Date(time).toISOString(), hr, resumes };
    }),
  };
}
