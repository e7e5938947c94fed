import type { LucideIcon } from "lucide-react-native";
import BluetoothIcon from "lucide-react-native/icons/bluetooth";
import CableIcon from "lucide-react-native/icons/cable";
import MicIcon from "lucide-react-native/icons/mic";
import UsbIcon from "lucide-react-native/icons/usb";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppDispatch } from "@/hooks/useAppStore";
import { useObservable } from "@/hooks/useObservable";
import { useServices } from "@/hooks/useServices";
import { type InputDevice, type InputKind, isWiredInput } from "@/services/audioInput/inputDevice";
import { updateSettings } from "@/store/settings/slice";

import { IconWell, OptionRow, RowGroup, Sheet, SheetBody, Text } from "../ui";
import { InputLevelMeter } from "./InputLevelMeter";
import { InputPreferenceRow } from "./InputPreferenceRow";
import { useInputName } from "./useInputName";

const INPUT_ICONS: Record<InputKind, LucideIcon> = {
  phoneMic: MicIcon,
  cable: CableIcon,
  usb: UsbIcon,
  bluetooth: BluetoothIcon,
};

interface InputPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Stays open after a choice, so that the player can check the new input's level. */
export function InputPickerSheet(sheetProps: InputPickerSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet {...sheetProps} title={t("microphone.picker.title")}>
      <SheetBody>
        <InputLevelMeter />
        <InputList />
        <RowGroup>
          <InputPreferenceRow />
        </RowGroup>
        <Text variant="caption" color="secondaryLabel" isCentered>
          {t("microphone.picker.connectHint")}
        </Text>
      </SheetBody>
    </Sheet>
  );
}

function InputList(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { microphone } = useServices();
  const inputs = useObservable(microphone.inputs);
  const activeInput = useObservable(microphone.activeInput);
  const getInputName = useInputName();

  /** A choice between the phone mic and a wired input is also stored, so it outlasts a reconnection. */
  function chooseInput(input: InputDevice): void {
    if (isWiredInput(input)) dispatch(updateSettings({ inputPref: "auto" }));
    else if (input.kind === "phoneMic" && inputs.some(isWiredInput))
      dispatch(updateSettings({ inputPref: "mic" }));
    microphone.chooseInput(input);
  }

  return (
    <RowGroup>
      {inputs.map((input) => {
        const isActive = input.id === activeInput.id;
        return (
          <OptionRow
            key={input.id}
            title={getInputName(input)}
            subtitle={t(`microphone.inputs.${input.kind}.description`)}
            picture={
              <IconWell
                icon={INPUT_ICONS[input.kind]}
                size={40}
                color={isActive ? "inTune" : "label"}
              />
            }
            isSelected={isActive}
            onPress={() => chooseInput(input)}
          />
        );
      })}
    </RowGroup>
  );
}
