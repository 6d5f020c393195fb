import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/buttons/button";
import { Card } from "./card";

const ROWS_AT_A_TIME = 25;

interface Props<Item> {
  items: readonly Item[];
  children: (item: Item) => ReactElement;
}

/** A card of rows on a screen that scrolls as a whole. It starts short, however many there are. */
export function GrowingRows<Item>({ items, children }: Props<Item>): ReactElement {
  const { t } = useTranslation("tours");
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  return (
    <>
      <Card rows>{items.slice(0, shown).map(children)}</Card>
      {shown < items.length && (
        <Button kind="text" label={t("showMore")} onPress={() => setShown(shown + ROWS_AT_A_TIME)} />
      )}
    </>
  );
}
