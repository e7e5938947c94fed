import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { type ColorName, createStylesHook, usePalette } from "@/themes";

interface IconWellProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

export function IconWell({ icon: Icon, size = 48, color = "label" }: IconWellProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();

  return (
    <View style={[styles.well, { width: size, height: size, borderRadius: size * 0.3 }]}>
      <Icon size={size / 2} strokeWidth={1.8} color={palette[color]} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  well: {
    alignItems: "center",
    justifyContent: "center",
    borderCurve: "continuous",
    backgroundColor: palette.fill,
  },
}));
