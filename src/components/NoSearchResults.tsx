import SearchXIcon from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/themes";

import { Button, StateIcon, StateView } from "./ui";

interface NoSearchResultsProps {
  title: string;
  message: string;
  onClear: () => void;
}

/** The empty state of a searched list. It stays near the top, clear of the keyboard. */
export function NoSearchResults({ onClear, ...texts }: NoSearchResultsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <StateView picture={<StateIcon icon={SearchXIcon} />} {...texts}>
        <Button label={t("common.clearSearch")} onPress={onClear} />
      </StateView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.xl },
});
