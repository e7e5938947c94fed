import { useNavigation } from "@react-navigation/native";
import BookOpenIcon from "lucide-react-native/icons/book-open";
import GridIcon from "lucide-react-native/icons/grid-3x3";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Tile } from "@/components/ui";

export function ReferenceTiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <Tile
        icon={GridIcon}
        title={t("chords.title")}
        status={t("chords.summary")}
        onPress={() => navigation.navigate("Chords")}
      />
      <Tile
        icon={BookOpenIcon}
        title={t("glossary.title")}
        status={t("glossary.summary")}
        onPress={() => navigation.navigate("Glossary")}
      />
    </>
  );
}
