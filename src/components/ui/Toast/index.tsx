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
import { AccessibilityInfo } from "react-native";

import { type Toast, ToastBanner } from "./ToastBanner";

export type { Toast };

const VISIBLE_DURATION_MS = { plain: 3500, withAction: 7000 };

const ShowToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error("showToast was called outside ToastProvider");
});

const SetIsSuppressedContext = createContext<(isSuppressed: boolean) => void>(() => {
  throw new Error("useToastSuppression was called outside ToastProvider");
});

interface OutletState {
  toast: Toast | null;
  topOutletId: string | undefined;
  /** Returns the function that unregisters `outletId`. */
  registerOutlet: (outletId: string) => () => void;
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
  const [toast, setToast] = useState<Toast | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const isSuppressedRef = useRef(false);

  const setIsSuppressed = useCallback((isSuppressed: boolean) => {
    isSuppressedRef.current = isSuppressed;
    if (isSuppressed) setToast(null);
  }, []);

  const showToast = useCallback((nextToast: Toast) => {
    if (isSuppressedRef.current) return;
    AccessibilityInfo.announceForAccessibility(nextToast.message);
    setToast(nextToast);
  }, []);

  const registerOutlet = useCallback((outletId: string) => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, []);

  useEffect(() => {
    if (toast === null) return undefined;
    const timer = setTimeout(
      () => setToast(null),
      VISIBLE_DURATION_MS[toast.action ? "withAction" : "plain"],
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const outletState = useMemo(
    () => ({
      toast,
      topOutletId: outletIds.at(-1),
      registerOutlet,
      dismissToast: () => setToast(null),
    }),
    [toast, outletIds, registerOutlet],
  );

  return (
    <ShowToastContext value={showToast}>
      <OutletContext value={outletState}>
        <ToastOutlet />
        <SetIsSuppressedContext value={setIsSuppressed}>{children}</SetIsSuppressedContext>
      </OutletContext>
    </ShowToastContext>
  );
}

/** A sheet covers the root view, so each has an outlet. The last one mounted shows the toast. */
export function ToastOutlet(): ReactElement | null {
  const outletId = useId();
  const outletState = use(OutletContext);
  if (outletState === null) throw new Error("ToastOutlet was rendered outside ToastProvider");
  const { toast, topOutletId, registerOutlet, dismissToast } = outletState;

  useEffect(() => registerOutlet(outletId), [registerOutlet, outletId]);

  if (toast === null || outletId !== topOutletId) return null;
  return <ToastBanner {...toast} onDismiss={dismissToast} />;
}
