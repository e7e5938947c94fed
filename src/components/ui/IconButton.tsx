import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { type PressableProps, StyleSheet, View } from "react-native";

import { MIN_TARGET_SIZE, usePalette } from "@/themes";

import { Glass } from "./Glass";
import { Touchable } from "./Touchable";

interface IconButtonProps extends Pick<
  PressableProps,
  "delayLongPress" | "onLongPress" | "onPressOut"
> {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  size?: number;
  iconSize?: number;
  hasHaptic?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  size = MIN_TARGET_SIZE,
  iconSize = 20,
  isDisabled,
  onPress,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const palette = usePalette();

  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      // The default styles are translucent, which `Glass` does not support.
      pressedStyle={styles.pressed}
      disabledStyle={null}
      {...touchableProps}
    >
      <Glass style={[styles.circle, { width: size, height: size, borderRadius: size / 2 }]}>
        <View style={isDisabled && styles.disabledIcon}>
          <Icon size={iconSize} color={palette.label} />
        </View>
      </Glass>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center" },
  disabledIcon: { opacity: 0.3 },
  pressed: { transform: [{ scale: 0.9 }] },
});
