import { selectionAsync } from "expo-haptics";
import type { ReactElement, Ref } from "react";
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from "react-native";

interface TouchableProps extends Omit<PressableProps, "style"> {
  accessibilityLabel: string;
  /** For controls that select something. */
  hasHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  disabledStyle?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: a label, a role, and visible pressed and disabled states. */
export function Touchable({
  hasHaptic,
  onPress,
  style,
  pressedStyle = styles.pressed,
  disabledStyle = styles.disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  function handlePress(event: GestureResponderEvent): void {
    if (hasHaptic) void selectionAsync();
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        pressableProps.disabled && !pressableProps["aria-busy"] && disabledStyle,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
