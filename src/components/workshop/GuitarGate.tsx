import { useNavigation } from "@react-navigation/native";
import GuitarIcon from "lucide-react-native/icons/guitar";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentGuitar } from "@/hooks/useCurrentGuitar";
import type { Guitar } from "@/store/profiles/selectors";

import { StackScreen } from "../StackScreen";
import { Button, StateIcon, StateView } from "../ui";

interface GuitarGateProps {
  /** The screen's title while there is no guitar. */
  title: string;
  /** Renders the whole screen. It remounts when another guitar is selected. */
  children: (guitar: Guitar) => ReactElement;
}

export function GuitarGate({ title, children }: GuitarGateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guitar = useCurrentGuitar();
  if (guitar) return <Fragment key={guitar.id}>{children(guitar)}</Fragment>;

  return (
    <StackScreen title={title}>
      <StateView
        picture={<StateIcon icon={GuitarIcon} />}
        title={t("workshop.noGuitar.title")}
        message={t("workshop.noGuitar.message")}
      >
        <Button label={t("workshop.addGuitar")} onPress={() => navigation.navigate("GuitarForm")} />
      </StateView>
    </StackScreen>
  );
}
