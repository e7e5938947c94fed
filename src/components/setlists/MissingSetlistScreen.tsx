import { StackActions, useNavigation } from "@react-navigation/native";
import ListXIcon from "lucide-react-native/icons/list-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "@/components/StackScreen";
import { Button, StateIcon, StateView } from "@/components/ui";

/** Shown for a deep link whose setlist cannot be opened. */
export function MissingSetlistScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <StackScreen title={t("tabs.Setlists")}>
      <StateView
        picture={<StateIcon icon={ListXIcon} />}
        title={t("setlists.missing.title")}
        message={t("setlists.missing.message")}
      >
        <Button
          label={t("setlists.missing.action")}
          onPress={() => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Setlists" }))}
        />
      </StateView>
    </StackScreen>
  );
}
