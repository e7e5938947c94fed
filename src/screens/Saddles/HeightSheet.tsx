import { type RouteProp, useNavigation, useRoute } from "@react-navigation/native";
import CameraIcon from "lucide-react-native/icons/camera";
import RulerIcon from "lucide-react-native/icons/ruler";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  ActionRow,
  Button,
  RowGroup,
  Sheet,
  SheetBody,
  TextField,
  useDiscardGuard,
} from "@/components/ui";
import { useStringNames } from "@/components/workshop/useStringNames";
import { useSetting } from "@/hooks/useAppStore";
import { useUnits } from "@/hooks/useUnits";
import { STRING_HEIGHT_RANGE } from "@/lib/setup/stringHeight";
import type { Guitar } from "@/store/profiles/selectors";
import type { RootStackParamList } from "@/types/routes";

import { HeightDrawing } from "./HeightDrawing";
import type { StringHeightsState } from "./useStringHeights";

interface HeightFormProps {
  heights: StringHeightsState;
  stringIndex: number;
  onClose: () => void;
}

interface HeightSheetProps extends Omit<HeightFormProps, "stringIndex"> {
  guitar: Guitar;
  /** Null closes the sheet. */
  stringIndex: number | null;
}

export function HeightSheet({ guitar, stringIndex, ...formProps }: HeightSheetProps): ReactElement {
  const { t } = useTranslation();
  const string = useStringNames(guitar.notes)[stringIndex ?? 0];

  return (
    <Sheet
      isOpen={stringIndex !== null}
      title={t("saddles.height.sheetTitle", { string })}
      onClose={formProps.onClose}
    >
      {stringIndex !== null && <HeightForm {...formProps} stringIndex={stringIndex} />}
    </Sheet>
  );
}

function HeightForm({ heights, stringIndex, onClose }: HeightFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<RootStackParamList, "Saddles">>();
  const { lengthUnit, formatLength, formatLengthValue, parseLengthInput } = useUnits();
  // An inch ruler reads in fractions, such as 5/64, and the decimal pad has no slash.
  const keyboardType =
    useSetting("units") === "imperial" ? "numbers-and-punctuation" : "decimal-pad";
  const { recentHeightMm } = heights;
  const { targetMm, measurement } = heights.strings[stringIndex];
  const initialText = measurement ? formatLengthValue(measurement.heightMm) : "";
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  useDiscardGuard(text !== initialText);

  function saveHeight(heightMm: number): void {
    heights.setHeight(stringIndex, heightMm);
    onClose();
  }

  function submitText(): void {
    const input = parseLengthInput(text, STRING_HEIGHT_RANGE);
    if (input.error === undefined) saveHeight(input.lengthMm);
    else setError(input.error);
  }

  function changeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
  }

  function openCamera(): void {
    onClose();
    navigation.navigate("NeckRelief", params?.setupStep && { setupStep: "relief" });
  }

  return (
    <SheetBody footer={<Button label={t("common.save")} onPress={submitText} />}>
      <TextField
        label={t("saddles.height.atOctaveFret")}
        unit={lengthUnit}
        hint={t("saddles.height.hint", { target: formatLength(targetMm) })}
        error={error}
        keyboardType={keyboardType}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <HeightDrawing />
      {/* The camera sees only the string on the bass side. */}
      {stringIndex === 0 && (
        <RowGroup>
          {recentHeightMm !== null && recentHeightMm !== measurement?.heightMm && (
            <ActionRow
              icon={RulerIcon}
              title={t("saddles.height.useRecent")}
              value={formatLength(recentHeightMm)}
              onPress={() => saveHeight(recentHeightMm)}
            />
          )}
          <ActionRow
            icon={CameraIcon}
            title={t("saddles.height.useCamera")}
            hasChevron
            onPress={openCamera}
          />
        </RowGroup>
      )}
    </SheetBody>
  );
}
