import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ReferencePicker } from "@/components/pitchSystem/ReferencePicker";
import { Sheet } from "@/components/ui";

import { CapoPicker } from "./CapoPicker";
import { ScalePicker } from "./ScalePicker";
import type { AdjustmentId } from "./useAdjustments";

interface AdjustmentSheetsProps {
  openId: AdjustmentId | null;
  onClose: () => void;
}

export function AdjustmentSheets({ openId, onClose }: AdjustmentSheetsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Sheet isOpen={openId === "capo"} title={t("advanced.capo.title")} onClose={onClose}>
        <CapoPicker />
      </Sheet>
      <Sheet
        isOpen={openId === "reference"}
        title={t("advanced.reference.title")}
        onClose={onClose}
      >
        <ReferencePicker />
      </Sheet>
      <Sheet isOpen={openId === "scale"} title={t("scale.title")} isFullHeight onClose={onClose}>
        <ScalePicker />
      </Sheet>
    </>
  );
}
