import { MAX_WAYPOINTS, type Profile, type RouteFix } from "@gratweg/core/contract/planning";
import { useStore } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { changeDraftAtom, draftAtom, selectedWaypointAtom } from "@/atoms/draft-atom";
import { useSnackbar } from "@/hooks/useSnackbar";
import { freshDraft, withFix, withOptions, type Draft, type Waypoint } from "@/utils/routes/draft";
import { inserted, moved, removed, reordered } from "@/utils/routes/waypoints";

interface DraftEdits {
  /** At the end, unless an index is given. */
  add: (waypoint: Waypoint, index?: number) => void;
  /** What a tap on the map does: it moves the selected waypoint there, or else adds one. */
  place: (waypoint: Waypoint, index?: number) => void;
  move: (index: number, to: Waypoint) => void;
  remove: (index: number) => void;
  reorder: (from: number, to: number) => void;
  reverse: () => void;
  returnToStart: () => void;
  setProfile: (profile: Profile) => void;
  setOptions: (options: Partial<Draft["options"]>) => void;
  applyFix: (fix: RouteFix) => void;
  /** Any other edit, as one step to undo. */
  change: (edit: (draft: Draft) => Draft) => void;
  changeWaypoints: (edit: (waypoints: Waypoint[]) => Waypoint[]) => void;
  discard: () => void;
  undo: () => void;
  redo: () => void;
}

export function useDraftEdits(): DraftEdits {
  const { t } = useTranslation(["planner", "common"]);
  const store = useStore();
  const snackbar = useSnackbar();

  return useMemo(() => {
    const change: DraftEdits["change"] = (edit) => store.set(changeDraftAtom, edit);

    function changeWaypoints(edit: (waypoints: Waypoint[]) => Waypoint[]): void {
      change((draft) => {
        const waypoints = edit(draft.waypoints);
        return waypoints.length > 0 ? { ...draft, waypoints } : freshDraft(draft);
      });
    }

    function add(waypoint: Waypoint, index?: number): void {
      const count = store.get(draftAtom).waypoints.length;
      if (count >= MAX_WAYPOINTS) snackbar.show(t("waypoints.tooMany", { max: MAX_WAYPOINTS }));
      else changeWaypoints((waypoints) => inserted(waypoints, index ?? count, waypoint));
    }

    function move(index: number, to: Waypoint): void {
      changeWaypoints((waypoints) => moved(waypoints, index, to));
    }

    function place(waypoint: Waypoint, index?: number): void {
      const selected = store.get(selectedWaypointAtom);
      if (selected === null) add(waypoint, index);
      else move(selected, waypoint);
    }

    function discard(): void {
      const discarded = store.get(draftAtom);
      change(freshDraft);
      if (discarded.waypoints.length < 2) return;
      snackbar.show(t("discarded"), { label: t("common:undo"), onPress: () => change(() => discarded) });
    }

    return {
      add,
      change,
      changeWaypoints,
      discard,
      move,
      place,
      remove: (index) => changeWaypoints((waypoints) => removed(waypoints, index)),
      reorder: (from, to) => changeWaypoints((waypoints) => reordered(waypoints, from, to)),
      reverse: () => changeWaypoints((waypoints) => [...waypoints].reverse()),
      returnToStart: () => add(store.get(draftAtom).waypoints[0]!),
      setProfile: (profile) => change((draft) => ({ ...draft, profile })),
      setOptions: (options) => change((draft) => withOptions(draft, options)),
      applyFix: (fix) => change((draft) => withFix(draft, fix)),
      undo: () => store.set(changeDraftAtom, "undo"),
      redo: () => store.set(changeDraftAtom, "redo"),
    };
  }, [store, snackbar, t]);
}
