import {
  searchJourneys,
  type Journey,
  type JourneyOptions,
  type JourneyRequest,
} from "@gratweg/core/contract/journeys";
import { instantOf, secondsOf } from "@gratweg/core/transit/transit-day";
import type { UseQueryResult } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { walkerAtom } from "@/atoms/transit/walker-atom";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";
import { useSnackbar } from "../useSnackbar";
import { useStateFor } from "./useStateFor";

const PAGE = 3;

export interface When {
  bound: "departAt" | "arriveBy";
  time: Date;
}

export type Side = "earlier" | "later";

export interface JourneyList {
  query: UseQueryResult<JourneyOptions>;
  /** By departure. Where the day has none left, they begin with the next day's first. */
  journeys: Journey[];
  extend: (side: Side) => void;
  extending: Side | null;
}

/** The list stands still for as long as the key does, also while a time of "now" moves on. */
export function useJourneys(
  ends: Pick<JourneyRequest, "from" | "to" | "direction">,
  when: When,
  searchKey: string,
): JourneyList {
  const { t } = useTranslation("transit");
  const snackbar = useSnackbar();
  const [asked, setAsked] = useStateFor<When>(searchKey);
  if (!asked) setAsked(when);
  const { bound, time } = asked ?? when;
  const request = { ...ends, ...useAtomValue(walkerAtom), limit: PAGE };
  const query = useApiQuery(searchJourneys, { ...request, [bound]: time.toISOString() }, { keep: true });
  const more = useApiMutation(searchJourneys);
  const [added = [], setAdded] = useStateFor<Journey[]>(searchKey);
  const journeys = inOrder([...(query.data ? pageOf(query.data, bound) : []), ...added]);

  function extend(side: Side): void {
    const next = side === "later" ? "departAt" : "arriveBy";
    const edge =
      side === "later"
        ? secondsOf(journeys.at(-1)?.depart ?? time) + 1
        : Math.min(...(journeys[0] ? journeys.map(({ arrive }) => arrive) : [time]).map(secondsOf)) - 1;
    more.mutateAsync({ ...request, [next]: instantOf(edge) }).then((options) => {
      const page = pageOf(options, next);
      if (page.length === 0) snackbar.show(t(`journey.no.${side}`));
      setAdded([...journeys, ...page]);
    }, snackbar.showError);
  }

  return {
    query,
    journeys,
    extend,
    extending: more.isPending ? (more.variables.departAt ? "later" : "earlier") : null,
  };
}

export function inOrder(journeys: Journey[]): Journey[] {
  const distinct = [...new Map(journeys.map((journey) => [journey.id, journey])).values()];
  return distinct.sort((a, b) => secondsOf(a.depart) - secondsOf(b.depart));
}

function pageOf({ journeys, firstNextDay }: JourneyOptions, bound: When["bound"]): Journey[] {
  return journeys.length < PAGE && bound === "departAt" && firstNextDay ? [...journeys, firstNextDay] : journeys;
}
