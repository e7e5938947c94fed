import MicIcon from "lucide-react-native/icons/mic";
import MicOffIcon from "lucide-react-native/icons/mic-off";
import PhoneCallIcon from "lucide-react-native/icons/phone-call";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useObservable } from "@/hooks/useObservable";
import { useServices } from "@/hooks/useServices";

import { Button, StateIcon, StateView } from "./ui";

interface MicrophoneGateProps extends PropsWithChildren {
  /** True where the gate has only a part of the screen. */
  isCompact?: boolean;
  hasPicture?: boolean;
}

/** Shows `children` when the microphone can be used, and otherwise what to do about it. */
export function MicrophoneGate({
  isCompact,
  hasPicture = true,
  children,
}: MicrophoneGateProps): ReactNode {
  const { t } = useTranslation();
  const { microphone, system } = useServices();
  const status = useObservable(microphone.status);

  switch (status) {
    case "idle":
    case "listening":
      return children;
    case "needsPermission":
    case "requestingPermission":
      return (
        <StateView
          isCompact={isCompact}
          picture={hasPicture && <StateIcon icon={MicIcon} color="inTune" />}
          title={t("microphone.permission.title")}
          message={t("microphone.permission.message")}
        >
          <Button
            label={t("microphone.permission.action")}
            isBusy={status === "requestingPermission"}
            onPress={microphone.requestPermission}
          />
        </StateView>
      );
    case "denied":
      return (
        <StateView
          isCompact={isCompact}
          picture={hasPicture && <StateIcon icon={MicOffIcon} color="outOfTune" />}
          title={t("microphone.denied.title")}
          message={t("microphone.denied.message")}
        >
          <Button label={t("common.openSettings")} onPress={system.openSettings} />
        </StateView>
      );
    case "failed":
      return (
        <StateView
          isCompact={isCompact}
          picture={hasPicture && <StateIcon icon={PhoneCallIcon} color="warning" />}
          title={t("microphone.failed.title")}
          message={t("microphone.failed.message")}
        >
          <Button label={t("common.tryAgain")} onPress={microphone.restartCapture} />
        </StateView>
      );
  }
}
