import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppDispatch, useSetting } from "@/hooks/useAppStore";
import type { settings as settingsTexts } from "@/locales/en";
import { SETTINGS_SCHEMA, updateSettings } from "@/store/settings/slice";

import { SegmentedRow, SwitchRow } from "../ui";

interface ChoiceSettingRowProps {
  /** An enum setting that has a title and a label per value in `settings.choices`. */
  name: keyof typeof settingsTexts.choices;
  subtitle?: string;
}

export function ChoiceSettingRow({ name, subtitle }: ChoiceSettingRowProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const texts: Record<string, string> = t(`settings.choices.${name}`, { returnObjects: true });
  const values = SETTINGS_SCHEMA.shape[name].options;

  return (
    <SegmentedRow
      title={texts.title}
      subtitle={subtitle}
      options={values.map((value) => ({ value, label: texts[value] }))}
      value={useSetting(name)}
      onChange={(value) => dispatch(updateSettings({ [name]: value }))}
    />
  );
}

interface SwitchSettingRowProps {
  /** A boolean setting that has its texts in `settings.switches`. */
  name: keyof typeof settingsTexts.switches;
}

export function SwitchSettingRow({ name }: SwitchSettingRowProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <SwitchRow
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
  return <ChoiceSettingRow name="appearance" subtitle={subtitle} />;
}
