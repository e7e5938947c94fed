import { useTranslation } from "react-i18next";

import type { InputDevice } from "@/services/audioInput/inputDevice";

export function useInputName(): (input: InputDevice) => string {
  const { t } = useTranslation();
  return ({ name, kind }) => name ?? t(`microphone.inputs.${kind}.name`);
}
