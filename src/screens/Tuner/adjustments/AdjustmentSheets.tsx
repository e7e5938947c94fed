import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ReferencePicker } from "@/components/pitchSystem/ReferencePicker";
import { Sheet } from "@/components/ui";
import { useIsWideScreen } from "@/hooks/useIsWideScreen";

import { CapoPicker } from "./CapoPicker";
import { ScalePicker } from "./ScalePicker";
import type { AdjustmentId } from "./useAdjustments";

interface AdjustmentSheetsProps {
  openId: AdjustmentId | null;
  onClose: () => void;
}

export function AdjustmentSheets({ openId, onClose }: AdjustmentSheetsProps): ReactElement {
  const { t } = useTranslation();
  const isWideScreen = useIsWideScreen();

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
      <Sheet
        isOpen={openId === "scale"}
        title={t("scale.title")}
        isFullHeight={!isWideScreen}
        onClose={onClose}
      >
        <View style={isWideScreen ? styles.wideScalePicker : styles.scalePicker}>
          <ScalePicker />
        </View>
      </Sheet>
    </>
  );
}

// A height that ignores the content keeps the picker's segments under the finger.
const styles = StyleSheet.create({
  scalePicker: { flex: 1 },
  wideScalePicker: { height: 560, flexShrink: 1 },
});
