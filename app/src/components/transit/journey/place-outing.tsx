import { judgeArrival } from "@gratweg/core/places/reach-in-time";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/layout/screen";
import { ArrivalVerdict } from "@/components/places/arrival-verdict";
import { QueryState } from "@/components/status/query-state";
import { useOrigin } from "@/hooks/places/useOrigin";
import { usePlace } from "@/hooks/places/usePlace";
import { usePlaceWords } from "@/hooks/places/usePlaceWords";
import { useNow } from "@/hooks/useNow";
import type { Meeting } from "./outing";
import { OutingView } from "./outing-view";

interface Props {
  placeId: string;
}

export function PlaceOuting({ placeId }: Props): ReactElement {
  const { t } = useTranslation("transit");
  const query = usePlace(placeId);
  const words = usePlaceWords();
  const origin = useOrigin();
  const now = useNow();
  if (!query.data) {
    return (
      <Screen title={t("journey.title")}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }

  const { lat, lon, opening } = query.data;
  const meeting: Meeting = {
    point: { lat, lon, name: words.title(query.data) },
    when: { bound: "departAt", time: now },
  };
  return (
    <OutingView
      out={meeting}
      back={meeting}
      origin={origin && origin.kind !== "centre" ? origin : undefined}
      renderFooter={({ direction, arrive }) =>
        direction === "out" && opening && <ArrivalVerdict reach={judgeArrival(opening, new Date(arrive))} />
      }
    />
  );
}
