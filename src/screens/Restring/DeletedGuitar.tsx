import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import GuitarIcon from "lucide-react-native/icons/guitar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "@/components/StackScreen";
import { Button, StateIcon, StateView } from "@/components/ui";
import type { RootStackParamList } from "@/types/routes";

/** A reminder that has been delivered can be tapped after its guitar is deleted. */
export function DeletedGuitar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();

  return (
    <StackScreen title={t("restring.title")}>
      <StateView
        picture={<StateIcon icon={GuitarIcon} />}
        title={t("restring.deletedGuitar.title")}
        message={t("restring.deletedGuitar.message")}
      >
        <Button label={t("guitars.title")} onPress={() => navigation.replace("Guitars")} />
      </StateView>
    </StackScreen>
  );
}
