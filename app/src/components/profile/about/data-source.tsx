import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge } from "@/components/display/badge";
import { Icon, type IconName } from "@/components/display/icon";
import { ListRow } from "@/components/display/list-row";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { useFormat } from "@/hooks/useFormat";
import { useSnackbar } from "@/hooks/useSnackbar";

interface Props {
  icon: IconName;
  title: string;
  credit: string;
  /** The day that the data is from. Null says that its age is unknown; left out, it does not age. */
  dataAt?: string | null;
  isSample?: boolean;
  url?: string;
}

export function DataSource({ icon, title, credit, dataAt, isSample = false, url }: Props): ReactElement {
  const { t } = useTranslation("profile");
  const format = useFormat();
  const { showError } = useSnackbar();
  const link = url && {
    onPress: () => void openURL(url).catch(showError),
    value: <Icon name="open-in-new" size={18} />,
  };

  return (
    <ListRow icon={icon} title={title} subtitle={credit} chevron={false} {...link}>
      {(dataAt !== undefined || isSample) && (
        <Row wrap style={styles.badges}>
          {dataAt !== undefined && (
            <Badge label={dataAt ? t("about.asOf", { date: format.date(dataAt) }) : t("about.ageUnknown")} />
          )}
          {isSample && <Badge tone="caution" label={t("about.sample")} />}
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ badges: { marginTop: SPACE.xs } });
