import { useNavigation } from "@react-navigation/native";
import MagnetIcon from "lucide-react-native/icons/magnet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "@/components/StackScreen";
import { Button, StateIcon, StateView } from "@/components/ui";
import { GuitarGate } from "@/components/workshop/GuitarGate";

import { PickupChecker } from "./PickupChecker";

export function PickupBalanceScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <GuitarGate title={t("workshop.tools.PickupBalance")}>
      {(guitar) =>
        guitar.pickupPositions.length > 0 ? (
          <PickupChecker guitar={guitar} />
        ) : (
          <NoPickups profileId={guitar.id} />
        )
      }
    </GuitarGate>
  );
}

function NoPickups({ profileId }: { profileId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <StackScreen title={t("workshop.tools.PickupBalance")}>
      <StateView
        picture={<StateIcon icon={MagnetIcon} />}
        title={t("pickups.none.title")}
        message={t("pickups.none.message")}
      >
        <Button
          label={t("pickups.none.action")}
          onPress={() => navigation.navigate("GuitarForm", { profileId })}
        />
      </StateView>
    </StackScreen>
  );
}
