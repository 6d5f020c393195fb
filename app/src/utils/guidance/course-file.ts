import { buildCourse } from "@gratweg/core/guidance/course/course";
import type { Manoeuvre } from "@gratweg/core/guidance/course/cue";
import type { GuidedRoute } from "@gratweg/core/guidance/course/guided-route";
import { toDeviceCourse, type CourseLabels } from "@gratweg/core/guidance/device/device-course";
import { FIT_MEDIA_TYPE, writeFitCourse } from "@gratweg/core/guidance/device/write-fit";
import { TCX_MEDIA_TYPE, writeTcxCourse } from "@gratweg/core/guidance/device/write-tcx";
import { fileNameFor } from "@gratweg/core/text/file-name";
import { actionWords, detailWords } from "./manoeuvre-words";
import type { Wording } from "./wording";

const FORMATS = {
  fit: { type: FIT_MEDIA_TYPE, write: writeFitCourse },
  tcx: { type: TCX_MEDIA_TYPE, write: writeTcxCourse },
};

export type CourseFormat = keyof typeof FORMATS;

export function courseFile(
  route: GuidedRoute & { name: string },
  format: CourseFormat,
  wording: Wording,
  now: Date,
): { name: string; type: string; content: string | Uint8Array } {
  const { t } = wording;
  const labels: CourseLabels = {
    name: route.name,
    ofManoeuvre: (cue) => ({
      name: shortName(wording, cue),
      notes: `${actionWords(wording, cue)} ${detailWords(wording, cue)}`.trim(),
    }),
    ofPlace({ type, name, untested }) {
      // It comes first, so that no device cuts it off.
      const label = untested ? `${t("course.untested")} ${name}`.trim() : name || t(`course.${type}`);
      return { name: label, notes: label };
    },
  };
  const { type, write } = FORMATS[format];
  return {
    name: fileNameFor(route.name, format),
    type,
    content: write(toDeviceCourse(buildCourse(route), labels, now)),
  };
}

/** A device draws the arrow itself, and has room for a word or two. */
function shortName(wording: Wording, cue: Manoeuvre): string {
  if (cue.kind === "turn") return cue.name ?? cue.towards ?? actionWords(wording, cue);
  return (cue.kind === "board" && cue.name) || actionWords(wording, cue);
}
