import type { ActivitySummary } from "@gratweg/core/contract/activities";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Tappable } from "@/components/buttons/tappable";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { Row } from "@/components/layout/row";
import { IconPlate } from "@/components/places/icon-plate";
import { SPACE } from "@/constants/layout";
import { useActivityWords } from "@/hooks/activities/useActivityWords";
import { MainFigures } from "../main-figures";
import { ACTIVITY_ICONS } from "../sport-icons";
import { CardPicture } from "./card-picture";
import { SummitBadges } from "./summit-badges";

interface Props {
  activity: ActivitySummary;
}

export const ActivityCard = memo(function ActivityCard({ activity }: Props): ReactElement {
  const navigation = useNavigation();
  const { title, subtitle } = useActivityWords(activity);
  return (
    <Card rows role="article">
      <Tappable onPress={() => navigation.navigate("Activity", { id: activity.id })}>
        <View style={styles.body}>
          <Row gap={SPACE.md}>
            <IconPlate icon={ACTIVITY_ICONS[activity.sport]} size={40} />
            <View style={styles.texts}>
              <Text variant="titleMedium" numberOfLines={2}>
                {title}
              </Text>
              <Text variant="bodySmall" muted>
                {subtitle}
              </Text>
            </View>
          </Row>
          <MainFigures figures={activity} />
          <SummitBadges summits={activity.summits} />
        </View>
        <CardPicture activity={activity} />
      </Tappable>
    </Card>
  );
});

const styles = StyleSheet.create({
  body: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  texts: { flex: 1 },
});
