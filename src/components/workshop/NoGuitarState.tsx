import { useNavigation } from "@react-navigation/native";
import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { GUITAR_PRESETS } from "@/data/guitarPresets";

import { Button, StateView } from "../ui";
import { GuitarDrawing } from "./GuitarDrawing";

export function NoGuitarState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <StateView
      picture={<GuitarDrawing guitar={GUITAR_PRESETS.strat} width={240} />}
      title={t("workshop.noGuitar.title")}
      message={t("workshop.noGuitar.message")}
    >
      <Button
        icon={PlusIcon}
        label={t("workshop.addGuitar")}
        onPress={() => navigation.navigate("GuitarForm")}
      />
    </StateView>
  );
}
