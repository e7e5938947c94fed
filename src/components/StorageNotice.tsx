import HardDriveIcon from "lucide-react-native/icons/hard-drive";
import XIcon from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAppDispatch, useAppSelector, useSetting } from "@/hooks/useAppStore";
import { updateSettings } from "@/store/settings/slice";
import { SPACING } from "@/themes";

import { IconButton, Notice } from "./ui";

/** Tells the player, below a screen's header, when their data cannot be read or saved. */
export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { failure, invalidCount } = useAppSelector((state) => state.persistence);
  const acknowledgedInvalidCount = useSetting("acknowledgedInvalidCount");
  if (failure === null && invalidCount <= acknowledgedInvalidCount) return null;

  const problem = failure ?? "invalid";
  const closeButton = (
    <IconButton
      icon={XIcon}
      accessibilityLabel={t("common.close")}
      onPress={() => dispatch(updateSettings({ acknowledgedInvalidCount: invalidCount }))}
    />
  );

  return (
    <View style={styles.container}>
      <Notice
        icon={HardDriveIcon}
        title={t(`storage.${problem}.title`)}
        message={t(`storage.${problem}.message`)}
        trailing={problem === "invalid" && closeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.sm },
});
