import BluetoothOffIcon from "lucide-react-native/icons/bluetooth-off";
import UnplugIcon from "lucide-react-native/icons/unplug";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import useLatestCallback from "use-latest-callback";

import { useServices } from "@/hooks/useServices";
import type { InputRemoval } from "@/services/audioInput/inputRouter";

import { useShowToast } from "../ui";
import { useInputName } from "./useInputName";

/** Shows a toast when the input in use is removed, which happens only on a listening screen. */
export function InputRemovalToast(): null {
  const { t } = useTranslation();
  const { microphone } = useServices();
  const showToast = useShowToast();
  const getInputName = useInputName();

  const handleRemoval = useLatestCallback(({ removedInput, fallbackInput }: InputRemoval) => {
    const isBluetooth = removedInput.kind === "bluetooth";
    const cause = t(`microphone.removal.${isBluetooth ? "unavailable" : "unplugged"}`, {
      name: getInputName(removedInput),
    });
    const fallback =
      fallbackInput.kind === "phoneMic"
        ? t("microphone.removal.usingPhoneMic")
        : t("microphone.removal.usingInput", { name: getInputName(fallbackInput) });
    showToast({
      icon: isBluetooth ? BluetoothOffIcon : UnplugIcon,
      message: `${cause}\n${fallback}`,
    });
  });

  useEffect(() => microphone.subscribeToInputRemoval(handleRemoval), [microphone, handleRemoval]);
  return null;
}
