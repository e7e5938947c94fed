import { useNavigation } from "@react-navigation/native";
import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StorageNotice } from "./StorageNotice";
import { ReplayTourButton, type Tour, useTour } from "./tour";
import { IconButton, Screen, ScreenHeader, type ScreenProps } from "./ui";

interface StackScreenProps extends Omit<ScreenProps, "header"> {
  title: string;
  headerActions?: ReactNode;
  tour?: Tour;
}

/** The frame of a pushed screen. A deep link puts the tabs below it, so it can always go back. */
export function StackScreen({
  title,
  headerActions,
  tour,
  ...screenProps
}: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canReplayTour, replayTour } = useTour(tour);

  const leading = (
    <IconButton
      icon={ChevronLeftIcon}
      accessibilityLabel={t("common.back")}
      onPress={navigation.goBack}
    />
  );
  const trailing = (
    <>
      {headerActions}
      {tour && <ReplayTourButton isDisabled={!canReplayTour} onPress={replayTour} />}
    </>
  );
  const header = (
    <>
      <ScreenHeader title={title} leading={leading} trailing={trailing} />
      <StorageNotice />
    </>
  );

  return <Screen header={header} {...screenProps} />;
}
