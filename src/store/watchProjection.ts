import { weakMapMemoize } from "@reduxjs/toolkit";
import { getLocales } from "expo-localization";
import type { TFunction } from "i18next";
import { shallowEqual } from "react-redux";

import { createTranslator } from "@/locales";
import { type Language, resolveLanguage } from "@/locales/languages";
import { createOperationQueue } from "@/services/operationQueue";

import { addAppListener } from "./listeners";
import type { RootState } from "./rootReducer";
import type { AppThunk } from "./types";

const RETRY_DELAY_MS = 30_000;

/** A language keeps its `t`, so a projection can memoize its texts. */
const getTranslator = weakMapMemoize(createTranslator);

export interface ProjectionContext {
  state: RootState;
  nowMs: number;
  language: Language;
  t: TFunction;
}

/** A value that is derived from the state and kept by the system, such as the widget's timeline. */
interface Projection<Value> {
  /** The parts of the state that `deriveValue` reads, apart from the language. */
  selectInputs: (state: RootState) => unknown[];
  /** Pure. Its results are compared as JSON. */
  deriveValue: (context: ProjectionContext) => Value;
  applyValue: (value: Value) => AppThunk<Promise<void>>;
}

/**
 * Returns a watcher that applies the value at launch, when it changes, and on each return to the
 * foreground. Runs never overlap, and a failed one is retried.
 */
export function watchProjection<Value>(projection: Projection<Value>): AppThunk {
  function selectInputs(state: RootState): unknown[] {
    return [state.settings.language, state.persistence.failure, ...projection.selectInputs(state)];
  }

  return (dispatch, getState, { clock, system }) => {
    const enqueueOperation = createOperationQueue();
    let appliedJson: string | null = null;
    let isRunQueued = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function applyChange(): Promise<void> {
      isRunQueued = false;
      clearTimeout(retryTimer);
      const state = getState();
      // A slice that has not loaded holds defaults, which must not replace what the system has.
      if (state.persistence.failure === "read") return;

      const language = resolveLanguage(state.settings.language, getLocales());
      const { t } = getTranslator(language);
      const value = projection.deriveValue({ state, nowMs: clock.getNowMs(), language, t });
      const json = JSON.stringify(value);
      if (json === appliedJson) return;
      appliedJson = json;
      await dispatch(projection.applyValue(value));
    }

    function scheduleRetry(): void {
      appliedJson = null;
      retryTimer = setTimeout(enqueueRun, RETRY_DELAY_MS);
    }

    function enqueueRun(): void {
      if (isRunQueued) return;
      isRunQueued = true;
      void enqueueOperation(() => applyChange().catch(scheduleRetry));
    }

    enqueueRun();
    system.isInForeground.subscribe((isInForeground) => {
      // A permission or the time zone may have changed while the app was in the background.
      if (isInForeground) appliedJson = null;
      enqueueRun();
    });
    dispatch(
      addAppListener({
        predicate: (_action, state, previousState) =>
          !shallowEqual(selectInputs(state), selectInputs(previousState)),
        effect: enqueueRun,
      }),
    );
  };
}
