import type { LucideIcon } from "lucide-react-native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useChoiceSetting } from "@/components/menu/useChoiceSetting";
import { ActionRow, OptionRow, RowGroup, Sheet, SheetBody } from "@/components/ui";
import type { settings as settingsTexts } from "@/locales/en";

interface ChoiceSheetRowProps {
  name: keyof typeof settingsTexts.descriptions;
  icon: LucideIcon;
}

/** Shows an enum setting's value, and opens a sheet of its options. */
export function ChoiceSheetRow({ name, icon }: ChoiceSheetRowProps): ReactElement {
  const { t } = useTranslation();
  const { title, options, value, onChange } = useChoiceSetting(name);
  const [isOpen, setIsOpen] = useState(false);
  const descriptions: Partial<Record<string, string>> = t(`settings.descriptions.${name}`, {
    returnObjects: true,
  });

  function selectOption(nextValue: string): void {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <ActionRow
        icon={icon}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <SheetBody>
          <RowGroup>
            {options.map((option) => (
              <OptionRow
                key={option.value}
                title={option.label}
                subtitle={descriptions[option.value]}
                isSelected={option.value === value}
                onPress={() => selectOption(option.value)}
              />
            ))}
          </RowGroup>
        </SheetBody>
      </Sheet>
    </>
  );
}
