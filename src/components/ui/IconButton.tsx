import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MIN_TARGET_SIZE, usePalette } from "@/themes";

import { Glass } from "./Glass";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  size?: number;
  hasHaptic?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  size = MIN_TARGET_SIZE,
  isDisabled,
  onPress,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const palette = usePalette();

  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      pressedStyle={styles.pressed}
      {...touchableProps}
    >
      <Glass style={[styles.circle, { width: size, height: size, borderRadius: size / 2 }]}>
        <Icon size={20} color={palette.label} />
      </Glass>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center" },
  pressed: { transform: [{ scale: 0.9 }] },
});
