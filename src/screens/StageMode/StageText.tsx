import { type ComponentProps, createContext, type ReactElement, use } from "react";

import { Text } from "@/components/ui";

/** The screen's size relative to a 390 × 844 phone. */
export const StageScaleContext = createContext(1);

interface StageTextProps extends Omit<ComponentProps<typeof Text>, "style"> {
  /** In points at scale 1. */
  fontSize: number;
}

/** Already as large as the screen allows, so it follows the screen's size and not the system's text size. */
export function StageText({ fontSize, ...textProps }: StageTextProps): ReactElement {
  const scale = use(StageScaleContext);
  return (
    <Text
      variant="title"
      maxFontSizeMultiplier={1}
      style={{ fontSize: fontSize * scale }}
      {...textProps}
    />
  );
}
