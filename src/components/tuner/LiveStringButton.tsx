import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useObservableSelector } from "@/hooks/useObservable";
import type { Target } from "@/lib/tuner/targets";

import { StringButton } from "./StringButton";
import type { TunerProps } from "./useTunerSelectors";

export interface StringSelectorProps extends TunerProps {
  strings: Target[];
  lockedStringIndex: number | null;
  onLockChange: (stringIndex: number | null) => void;
}

interface LiveStringButtonProps extends StringSelectorProps {
  stringIndex: number;
  size: number;
}

/** A string's button that follows the tuner, and locks the string on a tap. */
export function LiveStringButton({
  tuner,
  strings,
  lockedStringIndex,
  onLockChange,
  stringIndex,
  size,
}: LiveStringButtonProps): ReactElement {
  const { t } = useTranslation();
  const isSounding = useObservableSelector(
    tuner,
    ({ reading }) => reading?.target.stringIndex === stringIndex,
  );
  const isTuned = useObservableSelector(tuner, (state) =>
    state.tunedStringIndexes.includes(stringIndex),
  );
  const isLocked = lockedStringIndex === stringIndex;

  return (
    <StringButton
      note={strings[stringIndex].note}
      stringNumber={strings.length - stringIndex}
      size={size}
      isSelected={isSounding || isLocked}
      isTuned={isTuned}
      isLocked={isLocked}
      accessibilityHint={t(isLocked ? "tuner.string.unlockHint" : "tuner.string.lockHint")}
      onPress={() => onLockChange(isLocked ? null : stringIndex)}
    />
  );
}
