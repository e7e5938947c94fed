import { useNavigation } from "@react-navigation/native";
import CalendarIcon from "lucide-react-native/icons/calendar";
import Grid3x3Icon from "lucide-react-native/icons/grid-3x3";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StackScreen } from "@/components/StackScreen";
import { Button, Notice, StateIcon, StateView } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { useDateFormat } from "@/hooks/useDateFormat";
import { decodeMap } from "@/lib/setup/intonation/encoding";
import { selectGuitars } from "@/store/profiles/selectors";

import { MapView } from "./MapView";

/** A map from the log, which can be read but not changed. */
export function SavedMap({ logEntryId }: { logEntryId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const entry = useAppSelector((state) => state.setupLog[logEntryId]);
  const guitar = useAppSelector(selectGuitars).find(({ id }) => id === entry?.profileId);
  const title = t("workshop.tools.IntonationMap");

  if (guitar === undefined || entry.intonationMap === undefined) {
    return (
      <StackScreen title={title}>
        <StateView
          picture={<StateIcon icon={Grid3x3Icon} />}
          title={t("intonation.missing.title")}
          message={t("intonation.missing.message")}
        >
          <Button label={t("common.close")} onPress={navigation.goBack} />
        </StateView>
      </StackScreen>
    );
  }

  const { grid, fixes } = t("intonation.tour", { returnObjects: true });
  return (
    // The empty footer keeps the summary clear of the home bar.
    <StackScreen
      title={title}
      tour={{ id: "SavedMap", steps: { grid, fixes } }}
      footer={<View />}
      hasOwnScrollView
    >
      <Notice
        icon={CalendarIcon}
        iconColor="secondaryLabel"
        title={guitar.name}
        message={formatDate(entry.date)}
      />
      <MapView guitar={guitar} map={decodeMap(entry.intonationMap)} requestedPosition={null} />
    </StackScreen>
  );
}
