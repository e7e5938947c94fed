import HeartHandshakeIcon from "lucide-react-native/icons/heart-handshake";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "@/components/StackScreen";
import { TourTarget } from "@/components/tour";
import { ActionRow, Notice, RowGroup } from "@/components/ui";
import { type Credit, CREDITS } from "@/data/licenses";

import { LicenseSheet } from "./LicenseSheet";

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [selectedCredit, setSelectedCredit] = useState<Credit | null>(null);
  const [firstRow, ...otherRows] = CREDITS.map((credit) => (
    <ActionRow
      key={credit.name}
      title={credit.name}
      subtitle={credit.license}
      hasChevron
      onPress={() => setSelectedCredit(credit)}
    />
  ));

  return (
    <StackScreen
      title={t("about.licenses.title")}
      tour={{ id: "Licenses", steps: t("about.licenses.tour", { returnObjects: true }) }}
    >
      <TourTarget name="summary">
        <Notice
          icon={HeartHandshakeIcon}
          iconColor="label"
          title={t("about.licenses.headline")}
          message={t("about.licenses.summary", { total: CREDITS.length })}
        />
      </TourTarget>
      <RowGroup>
        <TourTarget name="credit">{firstRow}</TourTarget>
        {otherRows}
      </RowGroup>
      <LicenseSheet credit={selectedCredit} onClose={() => setSelectedCredit(null)} />
    </StackScreen>
  );
}
