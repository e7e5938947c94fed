import type { HostInstance } from "react-native";

import type { Rect } from "@/lib/geometry";

/** Returns the rectangle of `view` in window coordinates. */
export function measureView(view: Pick<HostInstance, "measureInWindow">): Promise<Rect> {
  return new Promise((resolve) =>
    view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })),
  );
}
