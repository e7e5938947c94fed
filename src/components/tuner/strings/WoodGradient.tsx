import type { ReactElement } from "react";
import { Defs, LinearGradient, Stop } from "react-native-svg";

import { usePalette } from "@/themes";

/** Defines the fill `url(#id)` for wooden parts. */
export function WoodGradient({ id }: { id: string }): ReactElement {
  const palette = usePalette();

  return (
    <Defs>
      <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
        <Stop offset={0} stopColor={palette.wood} />
        <Stop offset={1} stopColor={palette.woodShade} />
      </LinearGradient>
    </Defs>
  );
}
