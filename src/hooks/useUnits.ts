import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { formatLengthValue, formatTensionValue, type LengthKind } from "@/lib/units/format";
import { type LengthRange, parseLength } from "@/lib/units/parseLength";

import { useSetting } from "./useAppStore";

/** Keeps a value and its unit on one line. */
const NO_BREAK_SPACE = "\u00a0";

type LengthInput =
  | { lengthMm: number; error?: undefined }
  | { lengthMm?: undefined; error: string };

/** `kind` defaults to "small". */
interface Units {
  lengthUnit: string;
  tensionUnit: string;
  /** `0.40 mm` or `0.016 in`, and for a scale `648 mm` or `25.5 in`. */
  formatLength: (lengthMm: number, kind?: LengthKind) => string;
  /** Without the unit, for a text field or a range. */
  formatLengthValue: (lengthMm: number, kind?: LengthKind) => string;
  /** `7.4 kg` or `16.2 lb`. */
  formatTension: (tensionKg: number) => string;
  formatTensionValue: (tensionKg: number) => string;
  /** Returns the typed length, or an error text for the field. */
  parseLengthInput: (text: string, range: LengthRange, kind?: LengthKind) => LengthInput;
}

/** Converts between the stored millimetres and kilograms, and the player's units. */
export function useUnits(): Units {
  const { t } = useTranslation();
  const system = useSetting("units");

  return useMemo(() => {
    const options = { system, separator: t("common.decimalSeparator") };
    const lengthUnit = t(`units.length.${system}`);
    const tensionUnit = t(`units.tension.${system}`);

    function formatLength(lengthMm: number, kind: LengthKind = "small"): string {
      return `${formatLengthValue(lengthMm, kind, options)}${NO_BREAK_SPACE}${lengthUnit}`;
    }

    function parseLengthInput(text: string, range: LengthRange, kind?: LengthKind): LengthInput {
      const result = parseLength(text, system, range);
      switch (result.status) {
        case "parsed":
          return { lengthMm: result.lengthMm };
        case "empty":
        case "notALength":
          return { error: t(`units.errors.${result.status}`) };
        case "unknownUnit":
          return { error: t("units.errors.unknownUnit", { unit: result.unit }) };
        case "tooSmall":
        case "tooLarge":
          return {
            error: t(`units.errors.${result.status}`, {
              value: formatLength(result.lengthMm, kind),
              limit: formatLength(result.limitMm, kind),
            }),
          };
      }
    }

    return {
      lengthUnit,
      tensionUnit,
      formatLength,
      formatLengthValue: (lengthMm, kind = "small") => formatLengthValue(lengthMm, kind, options),
      formatTension: (tensionKg) =>
        `${formatTensionValue(tensionKg, options)}${NO_BREAK_SPACE}${tensionUnit}`,
      formatTensionValue: (tensionKg) => formatTensionValue(tensionKg, options),
      parseLengthInput,
    };
  }, [t, system]);
}
