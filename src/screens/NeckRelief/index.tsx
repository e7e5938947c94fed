import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui";
import { GuitarGate } from "@/components/workshop/GuitarGate";
import { useSaveToolResult } from "@/components/workshop/useSaveToolResult";
import type { Guitar } from "@/store/profiles/selectors";

import { Capture } from "./Capture";
import { Guide } from "./Guide";
import { Result } from "./Result";
import { type NewReading, useReliefSession } from "./useReliefSession";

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
  const navigation = useNavigation();
  const { saveLabel, saveResult } = useSaveToolResult(guitar.id, "neckRelief");
  const { session, addReading, changeLastReading } = useReliefSession(guitar.id);
  const [step, setStep] = useState<"guide" | "capture" | "result">("guide");
  const [pendingQuarterTurns, setPendingQuarterTurns] = useState(0);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSavedRef = useRef(false);

  usePreventRemove(step === "capture" || session !== null, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else if (step === "result") setBlockedAction(data.action);
    else setStep(step === "capture" ? "guide" : "result");
  });

  function showResult(reading: NewReading): void {
    addReading(reading, pendingQuarterTurns);
    setStep("result");
  }

  function measureAgain(quarterTurns: number): void {
    setPendingQuarterTurns(quarterTurns);
    setStep("guide");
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
        onSave={() => {
          isSavedRef.current = true;
          saveResult(session.result, session.initialResult);
        }}
      />
      <ConfirmSheet
        isOpen={blockedAction !== null}
        title={t("neck.discard.title")}
        message={t("neck.discard.message")}
        confirmLabel={t("common.discard.confirm")}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    </>
  );
}
