import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppDispatch, useSetting } from "@/hooks/useAppStore";
import { SETTINGS_SCHEMA, updateSettings } from "@/store/settings/slice";

import { PreviewPicker } from "./PreviewPicker";
import { type ThemeChoice, ThemePreview } from "./previews/ThemePreview";

/** Sets both `theme` and `appearance`, because the retro theme has only one appearance. */
export function ThemePicker(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const theme = useSetting("theme");
  const appearance = useSetting("appearance");
  const appearanceOptions = SETTINGS_SCHEMA.shape.appearance.options.map((value) => ({
    value,
    label: t(`settings.choices.appearance.${value}`),
  }));

  function selectTheme(choice: ThemeChoice): void {
    if (choice === "retro") dispatch(updateSettings({ theme: "retro" }));
    else dispatch(updateSettings({ theme: "default", appearance: choice }));
  }

  return (
    <PreviewPicker<ThemeChoice>
      options={[...appearanceOptions, { value: "retro", label: t("settings.retro") }]}
      value={theme === "retro" ? theme : appearance}
      onChange={selectTheme}
      renderPreview={(choice) => <ThemePreview choice={choice} />}
    />
  );
}
