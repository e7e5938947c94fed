import { lruMemoize } from "@reduxjs/toolkit";
import { startOfMinute } from "date-fns/startOfMinute";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useAppSelector } from "@/hooks/useAppStore";
import { useClockValue } from "@/hooks/useClockValue";
import { useLanguage } from "@/hooks/useLanguage";
import type { RootState } from "@/store/rootReducer";

import { type Delivery, listDeliveries } from "./listDeliveries";

export function useDeliveries(): Delivery[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const nowMs = useClockValue((timeMs) => startOfMinute(timeMs).getTime());
  const selectDeliveries = useMemo(
    () => lruMemoize((state: RootState) => listDeliveries({ state, nowMs, language, t })),
    [nowMs, language, t],
  );

  return useAppSelector(selectDeliveries);
}
