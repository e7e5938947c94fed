import { useNavigation } from "@react-navigation/native";
import BellIcon from "lucide-react-native/icons/bell";
import CircleQuestionMarkIcon from "lucide-react-native/icons/circle-question-mark";
import InfoIcon from "lucide-react-native/icons/info";
import SlidersHorizontalIcon from "lucide-react-native/icons/sliders-horizontal";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow, RowGroup, Sheet, SheetBody } from "../ui";
import { AppearanceRow, SpellingRow, SwitchSettingRow } from "./settingRows";
import { SubscriptionRows } from "./SubscriptionRows";

interface MenuSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Undefined while the tab has no tour to show. */
  onReplayTour?: () => void;
}

export function MenuSheet({ isOpen, onClose, onReplayTour }: MenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet isOpen={isOpen} title={t("menu.title")} onClose={onClose}>
      <SheetBody>
        <RowGroup>
          <AppearanceRow />
          <SpellingRow />
          <SwitchSettingRow name="isLeftHanded" />
        </RowGroup>
        <SubscriptionRows onCloseMenu={onClose} />
        <RowGroup>
          <ActionRow
            icon={SlidersHorizontalIcon}
            title={t("settings.title")}
            hasChevron
            onPress={() => closeAndRun(() => navigation.navigate("Settings"))}
          />
          <ActionRow
            icon={BellIcon}
            title={t("reminders.title")}
            hasChevron
            onPress={() => closeAndRun(() => navigation.navigate("Reminders"))}
          />
          <ActionRow
            icon={InfoIcon}
            title={t("about.title")}
            hasChevron
            onPress={() => closeAndRun(() => navigation.navigate("About"))}
          />
          {onReplayTour && (
            <ActionRow
              icon={CircleQuestionMarkIcon}
              title={t("tour.replay")}
              onPress={() => closeAndRun(onReplayTour)}
            />
          )}
        </RowGroup>
      </SheetBody>
    </Sheet>
  );
}
