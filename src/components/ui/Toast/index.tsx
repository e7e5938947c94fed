import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useCallback,
  useEffect,
  useId,
  useMemo,
  useRef,
  useState,
} from "react";

import { useIsScreenFocused } from "@/hooks/useIsScreenFocused";
import { useServices } from "@/hooks/useServices";
import { SPACING } from "@/themes";

import { type Toast, ToastBanner } from "./ToastBanner";

const VISIBLE_DURATION_MS = { plain: 3500, withAction: 7000 };

const ShowToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error("showToast was called outside ToastProvider");
});

const SetIsSuppressedContext = createContext<(isSuppressed: boolean) => void>(() => {
  throw new Error("useToastSuppression was called outside ToastProvider");
});

interface OutletState {
  toast: Toast | null;
  topSheetId: string | undefined;
  /** Returns the function that unregisters `sheetId`. */
  registerSheet: (sheetId: string) => () => void;
  dismissToast: () => void;
}

const OutletContext = createContext<OutletState | null>(null);

/** Returns a stable function that shows a toast in place of the current one. */
export function useShowToast(): (toast: Toast) => void {
  return use(ShowToastContext);
}

/** Dismisses the current toast, and drops new ones while the caller is mounted. */
export function useToastSuppression(): void {
  const setIsSuppressed = use(SetIsSuppressedContext);

  useEffect(() => {
    setIsSuppressed(true);
    return () => setIsSuppressed(false);
  }, [setIsSuppressed]);
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const { screenReader } = useServices();
  const [toast, setToast] = useState<Toast | null>(null);
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const isSuppressedRef = useRef(false);

  const setIsSuppressed = useCallback((isSuppressed: boolean) => {
    isSuppressedRef.current = isSuppressed;
    if (isSuppressed) setToast(null);
  }, []);

  const showToast = useCallback(
    (nextToast: Toast) => {
      if (isSuppressedRef.current) return;
      screenReader.queueAnnouncement(nextToast.message);
      setToast(nextToast);
    },
    [screenReader],
  );

  const registerSheet = useCallback((sheetId: string) => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);

  useEffect(() => {
    if (toast === null) return undefined;
    // Moving a screen reader's cursor to the action can take longer than any timeout.
    if (toast.action && screenReader.isEnabled.getValue()) return undefined;
    const timer = setTimeout(
      () => setToast(null),
      VISIBLE_DURATION_MS[toast.action ? "withAction" : "plain"],
    );
    return () => clearTimeout(timer);
  }, [toast, screenReader]);

  const outletState = useMemo(
    () => ({
      toast,
      topSheetId: sheetIds.at(-1),
      registerSheet,
      dismissToast: () => setToast(null),
    }),
    [toast, sheetIds, registerSheet],
  );

  return (
    <ShowToastContext value={showToast}>
      <OutletContext value={outletState}>
        <SetIsSuppressedContext value={setIsSuppressed}>{children}</SetIsSuppressedContext>
      </OutletContext>
    </ShowToastContext>
  );
}

function useOutletState(): OutletState {
  const outletState = use(OutletContext);
  if (outletState === null) throw new Error("A toast outlet was rendered outside ToastProvider");
  return outletState;
}

/** Shows the toast at the bottom of the focused screen's content, unless a sheet covers it. */
export function ScreenToastOutlet({ bottomOffset }: { bottomOffset: number }): ReactElement | null {
  const { toast, topSheetId, dismissToast } = useOutletState();
  const isScreenFocused = useIsScreenFocused();

  if (toast === null || !isScreenFocused || topSheetId !== undefined) return null;
  return (
    <ToastBanner
      {...toast}
      style={{ position: "absolute", bottom: bottomOffset }}
      onDismiss={dismissToast}
    />
  );
}

/** Shows the toast above the sheet that opened last. A tall sheet shrinks to make room. */
export function SheetToastOutlet(): ReactElement | null {
  const sheetId = useId();
  const { toast, topSheetId, registerSheet, dismissToast } = useOutletState();

  useEffect(() => registerSheet(sheetId), [registerSheet, sheetId]);

  if (toast === null || sheetId !== topSheetId) return null;
  return <ToastBanner {...toast} style={{ marginBottom: SPACING.sm }} onDismiss={dismissToast} />;
}
