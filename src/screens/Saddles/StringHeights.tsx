import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { GlossaryLinks } from "@/components/glossary/GlossaryLinks";
import { StackScreen } from "@/components/StackScreen";
import { TourTarget } from "@/components/tour";
import { Button, RowGroup } from "@/components/ui";
import { useSaveToolResult } from "@/components/workshop/useSaveToolResult";
import { useNoteNames } from "@/hooks/useNoteNames";
import type { Guitar } from "@/store/profiles/selectors";

import { HeightAdvice } from "./advice";
import { HeightDrawing } from "./HeightDrawing";
import { HeightRow } from "./HeightRow";
import { HeightSheet } from "./HeightSheet";
import { useStringHeights } from "./useStringHeights";

/** The action step of a Full setup. */
export function StringHeights({ guitar }: { guitar: Guitar }): ReactElement {
  const { t } = useTranslation();
  const { formatNote } = useNoteNames();
  const heights = useStringHeights(guitar);
  const { saveLabel, saveResult } = useSaveToolResult(guitar.id, "saddles");
  const [editedStringIndex, setEditedStringIndex] = useState<number | null>(null);

  function saveHeights(): void {
    saveResult(heights.getResult("latest"), heights.getResult("first"));
    heights.clearHeights();
  }

  return (
    <StackScreen
      title={t("saddles.height.title")}
      tour={{ id: "StringHeights", steps: t("saddles.height.tour", { returnObjects: true }) }}
      footer={
        <Button label={saveLabel} isDisabled={!heights.hasMeasurement} onPress={saveHeights} />
      }
    >
      <TourTarget name="method" style={styles.method}>
        <HeightDrawing />
      </TourTarget>
      <TourTarget name="strings">
        <RowGroup>
          {guitar.notes.map((note, stringIndex) => (
            <HeightRow
              key={stringIndex}
              title={t("tuner.string.label", {
                number: guitar.notes.length - stringIndex,
                note: formatNote(note),
              })}
              height={heights.strings[stringIndex]}
              onPress={() => setEditedStringIndex(stringIndex)}
            />
          ))}
        </RowGroup>
      </TourTarget>
      <HeightAdvice bridgeType={guitar.bridgeType} heights={heights.strings} />
      <GlossaryLinks termIds={["action", "saddle", "fretBuzz"]} />
      <HeightSheet
        guitar={guitar}
        heights={heights}
        stringIndex={editedStringIndex}
        onClose={() => setEditedStringIndex(null)}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  method: { flexGrow: 1 },
});
