import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/ui";
import { useProGate } from "@/hooks/useProGate";

import { TrainerCard } from "./TrainerCard";
import { TrainerForm } from "./TrainerForm";

export function TrainerControl(): ReactElement {
  const { t } = useTranslation();
  const { isPro, runWithPro } = useProGate();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <TrainerCard
        hasProBadge={!isPro}
        onPress={() => runWithPro("fullMetronome", () => setIsOpen(true))}
      />
      <Sheet isOpen={isOpen} title={t("metronome.trainer.title")} onClose={() => setIsOpen(false)}>
        <TrainerForm onDone={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
