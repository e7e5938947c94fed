import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { GuitarGate } from "@/components/workshop/GuitarGate";
import type { RootStackParamList } from "@/types/routes";

import { SaddleChecker } from "./SaddleChecker";
import { StringHeights } from "./StringHeights";

export function SaddlesScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, "Saddles">): ReactElement {
  const { t } = useTranslation();
  // A Full setup sets the string heights before the pickups, and the saddle positions after them.
  const Tool = route.params?.setupStep === "action" ? StringHeights : SaddleChecker;

  return (
    <GuitarGate title={t("workshop.tools.Saddles")}>
      {(guitar) => <Tool guitar={guitar} />}
    </GuitarGate>
  );
}
