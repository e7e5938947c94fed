import { selectionAsync } from "expo-haptics";
import MinusIcon from "lucide-react-native/icons/minus";
import PlusIcon from "lucide-react-native/icons/plus";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import useLatestCallback from "use-latest-callback";

import { IconButton } from "@/components/ui";
import { useAppDispatch } from "@/hooks/useAppStore";
import { useMetronomeBpm } from "@/hooks/useMetronomeTempo";
import { BPM_RANGE } from "@/lib/metronome/tempo";
import { setBpm } from "@/store/metronome/slice";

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
  const dispatch = useAppDispatch();
  const bpm = useMetronomeBpm();
  const [isHeld, setIsHeld] = useState(false);
  const { icon, stepBpm, limitBpm } = DIRECTIONS[direction];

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
    <IconButton
      icon={icon}
      size={size}
      iconSize={22}
      accessibilityLabel={t(`metronome.tempo.${direction}`)}
      isDisabled={bpm === limitBpm}
      delayLongPress={REPEAT.delayMs}
      onPress={stepTempo}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
