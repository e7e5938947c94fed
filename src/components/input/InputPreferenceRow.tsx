import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppDispatch, useSetting } from "@/hooks/useAppStore";
import { updateSettings } from "@/store/settings/slice";

import { SwitchRow } from "../ui";

export function InputPreferenceRow({ icon }: { icon?: LucideIcon }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const inputPref = useSetting("inputPref");

  return (
    <SwitchRow
      icon={icon}
      title={t("microphone.preference.title")}
      subtitle={t(`microphone.preference.${inputPref}`)}
      isOn={inputPref === "auto"}
      onChange={(isOn) => dispatch(updateSettings({ inputPref: isOn ? "auto" : "mic" }))}
    />
  );
}
