import type { Opening } from "@gratweg/core/contract/places";
import { statusAt } from "@gratweg/core/places/opening-status";
import type { ReactElement } from "react";
import { useOpeningWords } from "@/hooks/places/useOpeningWords";
import { useNow } from "@/hooks/useNow";
import { StatusLine } from "./status-line";

const COLOURS = { open: "green", closed: "red", unknown: "unknown" } as const;

interface Props {
  opening: Opening;
}

export function OpeningNow({ opening }: Props): ReactElement {
  const words = useOpeningWords();
  const now = useNow();
  const status = statusAt(opening, now);
  return (
    <StatusLine
      verdict={COLOURS[status.state]}
      label={words.state(status)}
      note={words.change(status, now)}
      comment={status.comment}
    />
  );
}
