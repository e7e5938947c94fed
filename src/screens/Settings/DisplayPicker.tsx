import type { ReactElement } from "react";

import { useDisplayChoice } from "@/components/tuner/useDisplayChoice";

import { PreviewPicker } from "./PreviewPicker";
import { DisplayPreview } from "./previews/DisplayPreview";

export function DisplayPicker(): ReactElement {
  const displayChoice = useDisplayChoice();

  return (
    <PreviewPicker
      {...displayChoice}
      renderPreview={(display) => <DisplayPreview display={display} />}
    />
  );
}
