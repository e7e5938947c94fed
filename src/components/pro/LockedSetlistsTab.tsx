import { useNavigation } from "@react-navigation/native";
import BluetoothIcon from "lucide-react-native/icons/bluetooth";
import GaugeIcon from "lucide-react-native/icons/gauge";
import ListMusicIcon from "lucide-react-native/icons/list-music";
import LockOpenIcon from "lucide-react-native/icons/lock-open";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TabScreen } from "@/components/TabScreen";
import { TourTarget } from "@/components/tour";
import { Button, Card, ProBadge, Text, VStack } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import type { ProFeature } from "@/types/proFeatures";

import { Benefit } from "./benefits";
import { FeaturePicture } from "./FeaturePicture";

export function LockedSetlistsTab({ feature }: { feature: ProFeature }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wasPro = useAppSelector(
    ({ entitlement }) => entitlement.cache !== null || entitlement.lapsedPlan !== null,
  );

  const unlockButton = (
    <TourTarget name="unlock">
      <Button
        label={t("pro.unlock")}
        icon={LockOpenIcon}
        onPress={() => navigation.navigate("Paywall", { feature })}
      />
    </TourTarget>
  );

  return (
    <TabScreen
      title={t("tabs.Setlists")}
      tour={{ id: "LockedSetlists", steps: t("pro.lockedSetlists.tour", { returnObjects: true }) }}
      footer={unlockButton}
    >
      <VStack gap="xl" justify="center" style={styles.content}>
        <TourTarget name="picture">
          <FeaturePicture feature="stageMode" />
        </TourTarget>
        <VStack gap="sm" align="center">
          <ProBadge />
          <Text role="heading" variant="title" isCentered>
            {t("pro.lockedSetlists.title")}
          </Text>
          <Text color="secondaryLabel" isCentered>
            {t(wasPro ? "pro.lockedSetlists.lapsedMessage" : "pro.lockedSetlists.message")}
          </Text>
        </VStack>
        <Card>
          <Benefit icon={ListMusicIcon} text={t("pro.lockedSetlists.songs")} />
          <Benefit icon={GaugeIcon} text={t("pro.lockedSetlists.stage")} />
          <Benefit icon={BluetoothIcon} text={t("pro.lockedSetlists.pedal")} />
        </Card>
      </VStack>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
