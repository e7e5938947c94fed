import SearchIcon from "lucide-react-native/icons/search";
import XIcon from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CORNERS, createStylesHook, MIN_TARGET_SIZE, SPACING, usePalette } from "@/themes";

import { TextInput } from "./TextField";
import { Touchable } from "./Touchable";

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <SearchIcon size={18} color={palette.secondaryLabel} />
      <TextInput
        role="searchbox"
        accessibilityLabel={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== "" && (
        <Touchable
          accessibilityLabel={t("common.clearSearch")}
          onPress={() => onChangeText("")}
          style={styles.clearButton}
        >
          <XIcon size={18} color={palette.secondaryLabel} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  field: {
    ...CORNERS.full,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderWidth: 1,
    borderColor: palette.separator,
    backgroundColor: palette.fill,
  },
  clearButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
}));
