import { useEffect, useRef } from "react";

import { useIsScreenFocused } from "./useIsScreenFocused";
import { useServices } from "./useServices";

/**
 * Speaks `text` when the caller appears on the focused screen, and after each change.
 * This replaces `aria-live`, which iOS ignores, as does Android on `Text` and on flattened views.
 */
export function useAnnouncement(text: string | undefined): void {
  const { screenReader } = useServices();
  const isFocused = useIsScreenFocused();

  useEffect(() => {
    if (isFocused && text !== undefined) screenReader.queueAnnouncement(text);
  }, [screenReader, isFocused, text]);
}

/** Speaks `text` after each change only, for a value that a nearby control adjusts. */
export function useChangeAnnouncement(text: string): void {
  const { screenReader } = useServices();
  const isFocused = useIsScreenFocused();
  const previousTextRef = useRef(text);

  useEffect(() => {
    if (isFocused && text !== previousTextRef.current) screenReader.queueAnnouncement(text);
    previousTextRef.current = text;
  }, [screenReader, isFocused, text]);
}
