import type { ReactElement } from "react";
import { Animated } from "react-native";

import { useSpringValue } from "@/hooks/useAnimatedValue";

import { Chip } from "../ui";

const SELECTED_SCALE = 1.08;

interface NoteCapsuleProps {
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A chip that springs up when it is selected. */
export function NoteCapsule(chipProps: NoteCapsuleProps): ReactElement {
  const scale = useSpringValue(chipProps.isSelected ? SELECTED_SCALE : 1);

  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <Chip {...chipProps} />
    </Animated.View>
  );
}
