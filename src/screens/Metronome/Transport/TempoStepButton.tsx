import { selectionAsync } from "expo-haptics";
import MinusIcon from "lucide-react-native/icons/minus";
import PlusIcon from "lucide-react-native/icons/plus";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import useLatestCallback from "use-latest-callback";

import { Glass, Touchable } from "@/components/ui";
import { useAppDispatch } from "@/hooks/useAppStore";
import { useMetronomeBpm } from "@/hooks/useMetronomeTempo";
import { BPM_RANGE } from "@/lib/metronome/tempo";
import { setBpm } from "@/store/metronome/slice";
import { usePalette } from "@/themes";

const DIRECTIONS = {
  slower: { icon: MinusIcon, stepBpm: -1, limitBpm: BPM_RANGE.minimum },
  faster: { icon: PlusIcon, stepBpm: 1, limitBpm: BPM_RANGE.maximum },
};

const REPEAT = { delayMs: 350, intervalMs: 70 };

interface TempoStepButtonProps {
  direction: keyof typeof DIRECTIONS;
  size: number;
}

/** Steps the tempo by one, and repeats while it is held. */
export function TempoStepButton({ direction, size }: TempoStepButtonProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const bpm = useMetronomeBpm();
  const [isHeld, setIsHeld] = useState(false);
  const { icon: Icon, stepBpm, limitBpm } = DIRECTIONS[direction];

  const stepTempo = useLatestCallback(() => {
    void selectionAsync();
    dispatch(setBpm(bpm + stepBpm));
    if (bpm + stepBpm === limitBpm) setIsHeld(false);
  });

  useEffect(() => {
    if (!isHeld) return undefined;
    const timer = setInterval(stepTempo, REPEAT.intervalMs);
    return () => clearInterval(timer);
  }, [isHeld, stepTempo]);

  return (
    <Touchable
      accessibilityLabel={t(`metronome.tempo.${direction}`)}
      disabled={bpm === limitBpm}
      delayLongPress={REPEAT.delayMs}
      onPress={stepTempo}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      pressedStyle={styles.pressed}
    >
      <Glass style={[styles.circle, { width: size, height: size, borderRadius: size / 2 }]}>
        <Icon size={22} color={palette.label} />
      </Glass>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center" },
  pressed: { transform: [{ scale: 0.9 }] },
});
