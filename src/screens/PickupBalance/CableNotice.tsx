import CableIcon from "lucide-react-native/icons/cable";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useObservableSelector } from "@/hooks/useObservable";
import { useServices } from "@/hooks/useServices";
import { isWiredInput } from "@/services/audioInput/inputDevice";

export function CableNotice(): ReactElement {
  const { t } = useTranslation();
  const isWired = useObservableSelector(useServices().microphone.activeInput, isWiredInput);
  const state = isWired ? "wired" : "cable";

  return (
    <Notice
      icon={CableIcon}
      iconColor={isWired ? "inTune" : "secondaryLabel"}
      title={t(`pickups.${state}.title`)}
      message={t(`pickups.${state}.message`)}
    />
  );
}
