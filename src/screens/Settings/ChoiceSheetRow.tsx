import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useChoiceSetting } from "@/components/menu/useChoiceSetting";
import { OptionSheetRow } from "@/components/ui";
import type { settings as settingsTexts } from "@/locales/en";

interface ChoiceSheetRowProps {
  name: keyof typeof settingsTexts.descriptions;
  icon: LucideIcon;
}

/** Shows an enum setting's value, and opens a sheet of its options. */
export function ChoiceSheetRow({ name, icon }: ChoiceSheetRowProps): ReactElement {
  const { t } = useTranslation();
  const choice = useChoiceSetting(name);
  const descriptions: Partial<Record<string, string>> = t(`settings.descriptions.${name}`, {
    returnObjects: true,
  });

  return <OptionSheetRow {...choice} icon={icon} getDescription={(value) => descriptions[value]} />;
}
