import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useUnits } from "@/hooks/useUnits";
import type { Guitar } from "@/store/profiles/selectors";
import type { ToolResult } from "@/store/setupLog/schema";

import { HStack, Text } from "../../ui";
import { BridgeDrawing } from "../BridgeDrawing";

/** The bridge is drawn only while the guitar has the string count that `result` was measured with. */
export function SaddleMoves({
  guitar,
  result,
}: {
  guitar: Guitar;
  result: ToolResult;
}): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useUnits();
  const { saddleMoves = [], stringCount = guitar.stringCount } = result;
  const fitsBridge =
    stringCount === guitar.stringCount && saddleMoves.every(({ string }) => string < stringCount);

  return (
    <>
      {fitsBridge && <BridgeDrawing guitar={guitar} moves={saddleMoves} />}
      {saddleMoves
        .filter(({ mm }) => mm !== 0)
        .map(({ string, mm }) => (
          <HStack key={string} accessible justify="space-between" isWrapping>
            <Text color="secondaryLabel">
              {t("setupLog.stringNumber", { number: stringCount - string })}
            </Text>
            <Text variant="bodyStrong">
              {t(mm > 0 ? "setupLog.awayFromNeck" : "setupLog.towardNeck", {
                length: formatLength(Math.abs(mm)),
              })}
            </Text>
          </HStack>
        ))}
    </>
  );
}
