import { useNavigation } from "@react-navigation/native";
import FileTextIcon from "lucide-react-native/icons/file-text";
import HeartHandshakeIcon from "lucide-react-native/icons/heart-handshake";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { StackScreen } from "@/components/StackScreen";
import { TourTarget } from "@/components/tour";
import { ActionRow, RowGroup } from "@/components/ui";

import { AppIdentity } from "./AppIdentity";
import { PrinciplesCard } from "./PrinciplesCard";

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <StackScreen
      title={t("about.title")}
      tour={{ id: "About", steps: t("about.tour", { returnObjects: true }) }}
    >
      <View style={styles.identity}>
        <TourTarget name="version">
          <AppIdentity />
        </TourTarget>
      </View>
      <PrinciplesCard />
      <TourTarget name="documents">
        <RowGroup>
          <ActionRow
            icon={ShieldCheckIcon}
            title={t("legal.privacy.title")}
            hasChevron
            onPress={() => navigation.navigate("Privacy")}
          />
          <ActionRow
            icon={FileTextIcon}
            title={t("legal.terms.title")}
            hasChevron
            onPress={() => navigation.navigate("Terms")}
          />
          <ActionRow
            icon={HeartHandshakeIcon}
            title={t("about.licenses.title")}
            hasChevron
            onPress={() => navigation.navigate("Licenses")}
          />
        </RowGroup>
      </TourTarget>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  identity: { flexGrow: 1, justifyContent: "center" },
});
