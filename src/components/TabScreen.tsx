import SettingsIcon from "lucide-react-native/icons/settings";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { MenuSheet } from "./menu/MenuSheet";
import { StorageNotice } from "./StorageNotice";
import { type Tour, TourTarget, useTour } from "./tour";
import { IconButton, LargeTitleHeader, Screen, type ScreenProps } from "./ui";

interface TabScreenProps extends Omit<ScreenProps, "header"> {
  title: string;
  headerActions?: ReactNode;
  /** A step named `menu` points at the menu button. */
  tour?: Tour;
}

export function TabScreen({
  title,
  headerActions,
  tour,
  ...screenProps
}: TabScreenProps): ReactElement {
  const { t } = useTranslation();
  const { canReplayTour, replayTour } = useTour(tour);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const trailing = (
    <>
      {headerActions}
      <TourTarget name="menu">
        <IconButton
          icon={SettingsIcon}
          accessibilityLabel={t("menu.title")}
          onPress={() => setIsMenuOpen(true)}
        />
      </TourTarget>
    </>
  );
  const header = (
    <>
      <LargeTitleHeader title={title} trailing={trailing} />
      <StorageNotice />
    </>
  );

  return (
    <>
      <Screen header={header} {...screenProps} />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onReplayTour={canReplayTour ? replayTour : undefined}
      />
    </>
  );
}
