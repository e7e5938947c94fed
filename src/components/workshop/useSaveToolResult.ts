import { type RouteProp, useNavigation, useRoute } from "@react-navigation/native";
import CheckIcon from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";

import { useAppDispatch } from "@/hooks/useAppStore";
import { recordSetupStep } from "@/store/fullSetups/slice";
import { addLogEntry } from "@/store/setupLog/addLogEntry";
import type { LogSource, ToolResult } from "@/store/setupLog/schema";
import type { FullSetupStep } from "@/types/fullSetupSteps";
import type { SetupToolParams } from "@/types/routes";

import { useShowToast } from "../ui";

interface ToolResultSaver {
  /** The step of the Full setup that opened the tool. Undefined when the tool was opened directly. */
  setupStep: FullSetupStep | undefined;
  saveLabel: string;
  /** `initialResult` is what the tool measured before the player adjusted anything. */
  saveResult: (result: ToolResult, initialResult?: ToolResult) => void;
}

/** Saves a tool's result to the log, or to the Full setup that opened it, and closes the tool. */
export function useSaveToolResult(profileId: string, source: LogSource): ToolResultSaver {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { params } = useRoute<RouteProp<Record<string, SetupToolParams | undefined>>>();
  const setupStep = params?.setupStep;

  function saveResult(result: ToolResult, initialResult?: ToolResult): void {
    // The second press of a double tap arrives after the tool has lost the focus.
    if (!navigation.isFocused()) return;

    if (setupStep) {
      dispatch(recordSetupStep({ profileId, step: setupStep, result, initialResult }));
    } else {
      dispatch(addLogEntry({ ...result, profileId, source }));
      showToast({ icon: CheckIcon, message: t("workshop.savedToLog") });
    }
    navigation.goBack();
  }

  const saveLabel = setupStep ? t("workshop.saveStep") : t("workshop.saveToLog");
  return { setupStep, saveLabel, saveResult };
}
