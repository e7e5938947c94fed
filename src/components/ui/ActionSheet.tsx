import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { ActionRow, RowGroup } from "./rows";
import { SheetBody } from "./SheetBody";
import { SheetFrame } from "./SheetFrame";

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  isOpen: boolean;
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  function runAction(action: SheetAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <SheetFrame {...sheetProps}>
      <SheetBody>
        <RowGroup>
          {actions.map((action) => (
            <ActionRow
              key={action.label}
              title={action.label}
              icon={action.icon}
              color={action.isDestructive ? "danger" : "label"}
              onPress={() => runAction(action)}
            />
          ))}
        </RowGroup>
      </SheetBody>
    </SheetFrame>
  );
}
