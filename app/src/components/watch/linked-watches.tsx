import { listWatches, unlinkWatch, type Watch } from "@gratweg/core/contract/watch";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/buttons/button";
import { Dialog } from "@/components/dialog/dialog";
import { ListRow } from "@/components/display/list-row";
import { Card } from "@/components/layout/card";
import { Section } from "@/components/layout/section";
import { CallStatus } from "@/components/status/call-status";
import { QueryState } from "@/components/status/query-state";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useFormat } from "@/hooks/useFormat";

export function LinkedWatches(): ReactElement {
  const { t } = useTranslation("watch");
  const query = useApiQuery(listWatches, {}, { keep: true, staleTime: 0 });
  return (
    <QueryState query={query} compact>
      {({ items }) =>
        items.length > 0 && (
          <Section title={t("link.linked")}>
            <Card rows>
              {items.map((watch) => (
                <WatchRow key={watch.id} {...watch} />
              ))}
            </Card>
          </Section>
        )
      }
    </QueryState>
  );
}

/** Unlinking is not queued: someone who has lost a watch must know whether it worked. */
function WatchRow({ id, name, linkedAt }: Watch): ReactElement {
  const { t } = useTranslation("watch");
  const format = useFormat();
  const unlink = useApiMutation(unlinkWatch, { invalidates: [listWatches] });
  const [isAsking, setAsking] = useState(false);
  const confirm = (): void => unlink.mutate({ id });
  return (
    <>
      <ListRow
        icon="watch"
        title={name}
        subtitle={t("link.since", { date: format.date(linkedAt) })}
        action={<Button kind="text" label={t("unlink.action")} onPress={() => setAsking(true)} />}
      />
      <Dialog
        visible={isAsking}
        title={t("unlink.title")}
        message={t("unlink.fromPhone")}
        confirm={{ label: t("unlink.action"), kind: "danger", busy: unlink.isPending, onPress: confirm }}
        onDismiss={() => setAsking(false)}
      >
        <CallStatus call={unlink} onRetry={confirm} />
      </Dialog>
    </>
  );
}
