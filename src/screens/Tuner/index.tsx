import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MicrophoneGate } from "@/components/MicrophoneGate";
import { TabScreen } from "@/components/TabScreen";
import { TourTarget } from "@/components/tour";
import { InputBadge } from "@/components/tuner/InputBadge";
import { TunerFeedback, TunerKeepAwake } from "@/components/tuner/TunerFeedback";
import { useSetting } from "@/hooks/useAppStore";

import { AdjustmentSheets } from "./adjustments/AdjustmentSheets";
import type { AdjustmentId } from "./adjustments/useAdjustments";
import { AdvancedMode } from "./AdvancedMode";
import { SimpleMode } from "./SimpleMode";
import { SuggestionBanner } from "./strum/SuggestionBanner";
import { useStrumSession } from "./strum/useStrumSession";
import { TunerToolbar } from "./TunerToolbar";
import { useTunerSession } from "./useTunerSession";

export function TunerScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useTunerSession();
  const strum = useStrumSession(session);
  const [openAdjustmentId, setOpenAdjustmentId] = useState<AdjustmentId | null>(null);
  const isAdvanced = useSetting("mode") === "advanced";
  const Mode = isAdvanced ? AdvancedMode : SimpleMode;
  // The single-note reading of a strum is meaningless, so it gives no haptic and no speech.
  const Feedback = strum.isOn ? TunerKeepAwake : TunerFeedback;
  const modeTour = isAdvanced
    ? { id: "TunerAdvanced", steps: t("advanced.tour", { returnObjects: true }) }
    : { id: "Tuner", steps: t("tuner.tour", { returnObjects: true }) };
  const tour = strum.isOn
    ? { id: "TunerStrum", steps: t("strum.tour", { returnObjects: true }) }
    : modeTour;

  return (
    <TabScreen
      title={t("tabs.Tuner")}
      headerActions={
        <TourTarget name="input" style={styles.input}>
          <InputBadge />
        </TourTarget>
      }
      tour={tour}
    >
      <MicrophoneGate>
        <TourTarget name="toolbar">
          <TunerToolbar />
        </TourTarget>
        <SuggestionBanner />
        <Mode session={session} strum={strum} onOpenAdjustment={setOpenAdjustmentId} />
        <Feedback tuner={session.tuner} />
      </MicrophoneGate>
      <AdjustmentSheets openId={openAdjustmentId} onClose={() => setOpenAdjustmentId(null)} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  input: { flexShrink: 1 },
});
