import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { GuitarGate } from "@/components/workshop/GuitarGate";
import type { RootStackParamList } from "@/types/routes";

import { MapScanner } from "./MapScanner";
import { SavedMap } from "./SavedMap";

export function IntonationMapScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, "IntonationMap">): ReactElement {
  const { t } = useTranslation();
  const logEntryId = route.params?.logEntryId;
  if (logEntryId !== undefined) return <SavedMap logEntryId={logEntryId} />;

  return (
    <GuitarGate title={t("workshop.tools.IntonationMap")}>
      {(guitar) => <MapScanner guitar={guitar} />}
    </GuitarGate>
  );
}
