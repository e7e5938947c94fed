import type { ReactElement, ReactNode } from "react";
import { G } from "react-native-svg";

import { useSetting } from "@/hooks/useAppStore";

import { Canvas, CANVAS, type CanvasLabel } from "./Canvas";

interface HandedCanvasProps {
  height: number;
  labels: CanvasLabel[];
  children: ReactNode;
}

/** A drawing of a right-handed guitar, which is mirrored for a left-handed player. */
export function HandedCanvas({ height, labels, children }: HandedCanvasProps): ReactElement {
  const isLeftHanded = useSetting("isLeftHanded");
  if (!isLeftHanded)
    return (
      <Canvas height={height} labels={labels}>
        {children}
      </Canvas>
    );

  return (
    <Canvas
      height={height}
      labels={labels.map((label) => ({ ...label, x: CANVAS.width - label.x }))}
    >
      <G transform={`translate(${CANVAS.width} 0) scale(-1 1)`}>{children}</G>
    </Canvas>
  );
}
