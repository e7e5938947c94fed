import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppDispatch, useSetting } from "@/hooks/useAppStore";
import type { settings as settingsTexts } from "@/locales/en";
import { updateSettings } from "@/store/settings/slice";

import { SegmentedRow, SwitchRow } from "../ui";
import { useChoiceSetting } from "./useChoiceSetting";

interface SwitchSettingRowProps {
  /** A boolean setting that has its texts in `settings.switches`. */
  name: keyof typeof settingsTexts.switches;
  icon?: LucideIcon;
}

export function SwitchSettingRow({ name, icon }: SwitchSettingRowProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <SwitchRow
      icon={icon}
      title={t(`settings.switches.${name}.title`)}
      subtitle={t(`settings.switches.${name}.subtitle`)}
      isOn={useSetting(name)}
      onChange={(isOn) => dispatch(updateSettings({ [name]: isOn }))}
    />
  );
}

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const subtitle = useSetting("theme") === "retro" ? t("settings.retroIsDark") : undefined;
  return <SegmentedRow {...useChoiceSetting("appearance")} subtitle={subtitle} />;
}

export function SpellingRow(): ReactElement {
  return <SegmentedRow {...useChoiceSetting("spelling")} />;
}
