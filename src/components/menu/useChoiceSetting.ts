import { useTranslation } from "react-i18next";

import { useAppDispatch, useSetting } from "@/hooks/useAppStore";
import type { settings as settingsTexts } from "@/locales/en";
import { SETTINGS_SCHEMA, updateSettings } from "@/store/settings/slice";

import type { SingleChoiceProps } from "../ui";

/** An enum setting that has a title and a label per value in `settings.choices`. */
type ChoiceSettingName = keyof typeof settingsTexts.choices;

/** Returns the title of the setting `name`, and the props of a control that sets it. */
export function useChoiceSetting(
  name: ChoiceSettingName,
): SingleChoiceProps<string> & { title: string } {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const texts: Record<string, string> = t(`settings.choices.${name}`, { returnObjects: true });

  return {
    title: texts.title,
    options: SETTINGS_SCHEMA.shape[name].options.map((value) => ({ value, label: texts[value] })),
    value: useSetting(name),
    onChange: (value) => dispatch(updateSettings({ [name]: value })),
  };
}
