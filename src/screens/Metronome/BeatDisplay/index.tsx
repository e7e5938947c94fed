import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { shallowEqual } from "react-redux";

import { useAppSelector } from "@/hooks/useAppStore";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { selectPattern, selectTimeSignature } from "@/store/metronome/selectors";

import { BeatCell } from "./BeatCell";
import { calculateBeatLayout } from "./layout";
import { useAccentEditor } from "./useAccentEditor";

/** Shows the sounding beat, and edits accents by tap or drag. */
export function BeatDisplay(): ReactElement {
  const signature = useAppSelector(selectTimeSignature);
  const accents = useAppSelector((state) => selectPattern(state).accents, shallowEqual);
  const [{ width }, handleLayout] = useLayoutSize({ width: 366, height: 0 });
  const layout = calculateBeatLayout(signature, width);
  const { dragGesture, cycleAccent } = useAccentEditor(accents, layout);

  return (
    <GestureDetector gesture={dragGesture}>
      <View onLayout={handleLayout}>
        {layout.rows.map((row) => (
          <View key={row[0]} style={styles.row}>
            {row.map((beatIndex) => (
              <BeatCell
                key={beatIndex}
                beatIndex={beatIndex}
                accent={accents[beatIndex]}
                layout={layout}
                onPress={() => cycleAccent(beatIndex)}
              />
            ))}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center" },
});
