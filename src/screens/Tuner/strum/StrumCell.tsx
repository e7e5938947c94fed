import AudioLinesIcon from "lucide-react-native/icons/audio-lines";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Sheet, SheetBody, StateIcon, StateView } from "@/components/ui";
import { useAppDispatch } from "@/hooks/useAppStore";
import { useProGate } from "@/hooks/useProGate";
import { MAXIMUM_STRING_COUNT, type StrumRestriction } from "@/lib/pitch/strum/strumRestriction";
import { updateSettings } from "@/store/settings/slice";

import { StripCell } from "../adjustments/AdjustmentStrip";
import type { StrumSession } from "./useStrumSession";

export function StrumCell({ isOn, restriction }: StrumSession): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isPro, runWithPro } = useProGate();
  if (restriction) return <RestrictedCell restriction={restriction} />;

  return (
    <StripCell
      title={t("strum.toggle.title")}
      value={t(isOn ? "strum.toggle.on" : "strum.toggle.off")}
      isActive={isOn}
      hasProBadge={!isPro}
      onPress={() => runWithPro("strum", () => dispatch(updateSettings({ isStrumOn: !isOn })))}
    />
  );
}

function RestrictedCell({ restriction }: { restriction: StrumRestriction }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <StripCell
        title={t("strum.toggle.title")}
        value={t("strum.toggle.off")}
        isActive={false}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t("strum.restriction.sheetTitle")}
        onClose={() => setIsOpen(false)}
      >
        <SheetBody
          footer={
            <Button label={t("strum.restriction.confirm")} onPress={() => setIsOpen(false)} />
          }
        >
          <StateView
            picture={<StateIcon icon={AudioLinesIcon} />}
            title={t(`strum.restriction.${restriction}.title`)}
            message={t(`strum.restriction.${restriction}.message`, { limit: MAXIMUM_STRING_COUNT })}
          />
        </SheetBody>
      </Sheet>
    </>
  );
}
