import { StackActions, useNavigation } from "@react-navigation/native";

import { useAppDispatch } from "@/hooks/useAppStore";
import { useProGate } from "@/hooks/useProGate";
import type { Guitar } from "@/store/profiles/selectors";
import { setCapo, setTuning } from "@/store/tuning/operations";

/** Returns a function that opens the Tuner on a guitar's open strings. */
export function useOpenTuner(): (guitar: Guitar) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { runWithPro } = useProGate();

  function openTuner(tuningId: string): void {
    dispatch(setTuning(tuningId));
    dispatch(setCapo(0));
    navigation.dispatch(StackActions.popTo("Tabs", { screen: "Tuner" }));
  }

  return ({ tuning }) =>
    tuning.pro ? runWithPro("instruments", () => openTuner(tuning.id)) : openTuner(tuning.id);
}
