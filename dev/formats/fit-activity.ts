import type { Track } from "@gratweg/core/activities/track";
import { byte, height, instant, MESSAGES, position, TIMER } from "@gratweg/core/guidance/device/write-fit";
import { FitBaseType, FitEncoder } from "fit-file-parser/encoder";
import { getFitSportId } from "fit-file-parser/profile";

const ACTIVITY_FILE = 4;
const SESSION_MESSAGE = 18;

/** As a watch writes it. Each sport has FIT's own name. */
export function writeFitActivity(sessions: { sport: string; track: Track }[]): Uint8Array {
  const encoder = new FitEncoder().writeMessage(MESSAGES.fileId, [byte(0, ACTIVITY_FILE)]);
  const timer = (time: number, type: number): unknown =>
    encoder.writeMessage(MESSAGES.event, [instant(253, new Date(time)), byte(0, TIMER.event), byte(1, type)]);
  for (const { sport, track } of sessions) {
    track.forEach((fix, index) => {
      if (fix.resumes) timer(fix.time, TIMER.start);
      const heart = { ...byte(3, fix.hr ?? 255), baseType: FitBaseType.Uint8 };
      encoder.writeMessage(MESSAGES.record, [
        instant(253, new Date(fix.time)),
        ...position(0, fix),
        height(2, fix.ele),
        heart,
      ]);
      if (track[index + 1]?.resumes) timer(fix.time, TIMER.stopAll);
    });
    encoder.writeMessage(SESSION_MESSAGE, [instant(2, new Date(track[0]!.time)), byte(5, getFitSportId(sport)!)]);
  }
  return encoder.close();
}
