import { usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui";
import { GuitarGate } from "@/components/workshop/GuitarGate";
import { useSaveToolResult } from "@/components/workshop/useSaveToolResult";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useServices } from "@/hooks/useServices";
import type { Guitar } from "@/store/profiles/selectors";

import { Capture } from "./Capture";
import { Guide } from "./Guide";
import { Result } from "./Result";
import { type NewReading, type ReliefSession, useReliefSession } from "./useReliefSession";

export function NeckReliefScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <GuitarGate title={t("workshop.tools.NeckRelief")}>
      {(guitar) => <NeckRelief guitar={guitar} />}
    </GuitarGate>
  );
}

function NeckRelief({ guitar }: { guitar: Guitar }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { setupStep, saveLabel, saveResult } = useSaveToolResult(guitar.id, "neckRelief");
  const { session, addReading, changeLastReading } = useReliefSession(guitar.id);
  const [step, setStep] = useState<"guide" | "capture" | "result">("guide");
  const [pendingQuarterTurns, setPendingQuarterTurns] = useState(0);
  const { sheetProps, disableGuard } = useLeaveGuard(step === "result");

  // From these steps, a back action returns to the previous step.
  usePreventRemove(step === "capture", () => setStep("guide"));
  usePreventRemove(step === "guide" && session !== null, () => setStep("result"));

  function showResult(reading: NewReading): void {
    addReading(reading, pendingQuarterTurns);
    setStep("result");
  }

  function measureAgain(quarterTurns: number): void {
    setPendingQuarterTurns(quarterTurns);
    setStep("guide");
  }

  function saveSession({ result, initialResult }: ReliefSession): void {
    disableGuard();
    const timeFields = setupStep && { reliefMeasuredAtMs: clock.getNowMs() };
    saveResult({ ...result, ...timeFields }, initialResult);
  }

  if (step === "capture") return <Capture guitar={guitar} onMeasured={showResult} />;
  if (step === "guide" || session === null) {
    return (
      <Guide
        guitar={guitar}
        needsRetuning={pendingQuarterTurns !== 0}
        onOpenCamera={() => setStep("capture")}
        onMeasured={showResult}
      />
    );
  }

  return (
    <>
      <Result
        guitar={guitar}
        session={session}
        saveLabel={saveLabel}
        onChange={changeLastReading}
        onMeasureAgain={measureAgain}
        onSave={() => saveSession(session)}
      />
      <ConfirmSheet
        {...sheetProps}
        title={t("neck.discard.title")}
        message={t("neck.discard.message")}
        confirmLabel={t("common.discard.confirm")}
      />
    </>
  );
}
