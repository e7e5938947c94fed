import { useEffect, useState } from "react";
import useLatestCallback from "use-latest-callback";

interface Countdown {
  /** Null before the start, and 0 after the end. */
  remainingS: number | null;
  startCountdown: () => void;
}

export function useCountdown(durationS: number, onElapsed: () => void): Countdown {
  const [remainingS, setRemainingS] = useState<number | null>(null);
  const handleElapsed = useLatestCallback(onElapsed);

  useEffect(() => {
    if (remainingS === null || remainingS === 0) return undefined;
    const timer = setTimeout(() => {
      setRemainingS(remainingS - 1);
      if (remainingS === 1) handleElapsed();
    }, 1000);
    return () => clearTimeout(timer);
  }, [remainingS, handleElapsed]);

  return { remainingS, startCountdown: () => setRemainingS(durationS) };
}
