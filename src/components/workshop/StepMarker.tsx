import CheckIcon from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";

import { CORNERS, createStylesHook, usePalette } from "@/themes";

import { Text } from "../ui";

interface StepMarkerProps {
  number: number;
  isDone: boolean;
  isCurrent: boolean;
}

export function StepMarker({ number, isDone, isCurrent }: StepMarkerProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();

  return (
    <View style={[styles.marker, isCurrent && styles.current, isDone && styles.done]}>
      {isDone ? (
        <CheckIcon size={16} strokeWidth={3} color={palette.background} />
      ) : (
        <Text
          variant="calloutStrong"
          color={isCurrent ? "background" : "secondaryLabel"}
          maxFontSizeMultiplier={1}
        >
          {number}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  marker: {
    ...CORNERS.full,
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: palette.track,
  },
  current: { borderColor: palette.label, backgroundColor: palette.label },
  done: { borderColor: palette.inTune, backgroundColor: palette.inTune },
}));
