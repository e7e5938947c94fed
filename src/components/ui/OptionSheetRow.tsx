import type { LucideIcon } from "lucide-react-native";
import { type ReactElement, useState } from "react";

import type { SingleChoiceProps } from "./Chip";
import { ActionRow, OptionRow, RowGroup } from "./rows";
import { Sheet } from "./Sheet";
import { SheetBody } from "./SheetBody";

interface OptionSheetRowProps<Value> extends SingleChoiceProps<Value> {
  title: string;
  icon?: LucideIcon;
  getDescription: (value: Value) => string | undefined;
}

/** Shows the label of `value`, and opens a sheet of `options`. */
export function OptionSheetRow<Value extends string>({
  title,
  icon,
  options,
  value,
  onChange,
  getDescription,
}: OptionSheetRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(nextValue: Value): void {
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
                subtitle={getDescription(option.value)}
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
