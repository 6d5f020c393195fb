import {
  connectImportSources,
  disconnectImportSource,
  listImports,
  listImportSources,
} from "@gratweg/core/contract/imports";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/buttons/button";
import { IconButton } from "@/components/buttons/icon-button";
import { ListRow } from "@/components/display/list-row";
import { Card } from "@/components/layout/card";
import { Section } from "@/components/layout/section";
import { LoadFailure } from "@/components/status/load-failure";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useSnackbar } from "@/hooks/useSnackbar";

/** The fitness services and health stores that the server was given, if any. */
export function SourcesSection(): ReactElement | null {
  const { t } = useTranslation("activities");
  const onError = useSnackbar().showError;
  const query = useApiQuery(listImportSources, {});
  const sources = query.data?.items ?? [];
  const connect = useApiMutation(connectImportSources, { invalidates: [listImportSources, listImports] });
  const disconnect = useApiMutation(disconnectImportSource, { invalidates: [listImportSources] });
  if (query.error && !query.data)
    return <LoadFailure compact error={query.error} onRetry={() => void query.refetch()} />;
  if (sources.length === 0) return null;

  const connected = sources.flatMap(({ provider, isConnected }) => (isConnected ? provider : []));
  const importFrom = (providers?: string[]): void => connect.mutate({ providers }, { onError });
  return (
    <Section title={t("sources.title")}>
      <Card rows>
        {sources.map(({ provider, name, source, isConnected }) => (
          <ListRow
            key={provider}
            icon={isConnected ? "check-circle" : source === "health" ? "heart-pulse" : "cloud-outline"}
            title={name}
            subtitle={t(isConnected ? "sources.connected" : "sources.notConnected")}
            action={
              <IconButton
                icon={isConnected ? "link-variant-off" : "link-variant-plus"}
                label={t(isConnected ? "sources.disconnect" : "sources.connect", { name })}
                disabled={connect.isPending}
                onPress={() => (isConnected ? disconnect.mutate({ provider }, { onError }) : importFrom([provider]))}
              />
            }
          />
        ))}
      </Card>
      <Button
        kind="secondary"
        icon="sync"
        label={t(connected.length > 0 ? "sources.fetch" : "sources.connectAll")}
        busy={connect.isPending}
        onPress={() => importFrom(connected.length > 0 ? connected : undefined)}
      />
    </Section>
  );
}
