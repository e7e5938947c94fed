import { useNavigation } from "@react-navigation/native";
import CheckIcon from "lucide-react-native/icons/check";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { StackScreen } from "@/components/StackScreen";
import { TourTarget } from "@/components/tour";
import {
  Button,
  ConfirmSheet,
  HStack,
  RowGroup,
  Section,
  Text,
  useShowToast,
  VStack,
} from "@/components/ui";
import { GuitarGate } from "@/components/workshop/GuitarGate";
import { listOmittedSteps } from "@/components/workshop/omittedSteps";
import { ResultCards } from "@/components/workshop/ResultCards";
import { useResultSummary } from "@/components/workshop/useResultSummary";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { finishFullSetup } from "@/store/fullSetups/finishFullSetup";
import { clearFullSetup, EMPTY_FULL_SETUP, skipSetupStep } from "@/store/fullSetups/slice";
import type { Guitar } from "@/store/profiles/selectors";
import type { FullSetupStep } from "@/types/fullSetupSteps";

import { ProgressCard } from "./ProgressCard";
import { SetupStepRow } from "./SetupStepRow";
import { listSteps, STEP_ROUTES } from "./steps";

export function FullSetupScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <GuitarGate title={t("fullSetup.title")}>
      {(guitar) => <FullSetup guitar={guitar} />}
    </GuitarGate>
  );
}

function FullSetup({ guitar }: { guitar: Guitar }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const setup = useAppSelector((state) => state.fullSetups[guitar.id]) ?? EMPTY_FULL_SETUP;
  const summary = useResultSummary()(setup.after);
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);
  const steps = listSteps(guitar);
  const nextStep = steps.find((step) => !setup.steps[step]);
  const finishedCount = steps.filter((step) => setup.steps[step]).length;
  const hasResults = Object.keys(summary).length > 0;

  function openStep(setupStep: FullSetupStep): void {
    navigation.navigate(STEP_ROUTES[setupStep], { setupStep });
  }

  function finishSetup(): void {
    if (!navigation.isFocused()) return;
    if (hasResults) {
      dispatch(finishFullSetup(guitar.id));
      showToast({ icon: CheckIcon, message: t("workshop.savedToLog") });
    } else {
      dispatch(clearFullSetup(guitar.id));
    }
    navigation.goBack();
  }

  const actions = nextStep ? (
    <HStack align="stretch">
      <Button
        variant="secondary"
        label={t("fullSetup.skip")}
        onPress={() => dispatch(skipSetupStep({ profileId: guitar.id, step: nextStep }))}
      />
      <Button
        isFlexible
        label={t(`fullSetup.steps.${nextStep}.action`)}
        onPress={() => openStep(nextStep)}
      />
    </HStack>
  ) : (
    <Button label={t(hasResults ? "fullSetup.finish" : "common.done")} onPress={finishSetup} />
  );

  return (
    <StackScreen
      title={t("fullSetup.title")}
      tour={{ id: "FullSetup", steps: t("fullSetup.tour", { returnObjects: true }) }}
      footer={<TourTarget name="next">{actions}</TourTarget>}
    >
      <TourTarget name="progress" style={styles.progress}>
        <ProgressCard guitar={guitar} finishedCount={finishedCount} stepCount={steps.length} />
      </TourTarget>
      {!nextStep && hasResults && (
        <Section title={t("fullSetup.beforeAndAfter")}>
          <VStack>
            <ResultCards guitar={guitar} result={setup.after} before={setup.before} />
          </VStack>
        </Section>
      )}
      <Section title={t("fullSetup.order")}>
        <RowGroup>
          {steps.map((step, index) => (
            <SetupStepRow
              key={step}
              step={step}
              number={index + 1}
              status={setup.steps[step]}
              result={step === "tune" ? undefined : summary[step]}
              isCurrent={step === nextStep}
              onPress={() => openStep(step)}
            />
          ))}
        </RowGroup>
      </Section>
      {listOmittedSteps(guitar).map((step) => (
        <Text key={step} variant="callout" color="secondaryLabel" isCentered>
          {t(`fullSetup.omitted.${step}`)}
        </Text>
      ))}
      {finishedCount > 0 && (
        <Button
          variant="plain"
          label={t("fullSetup.restart.action")}
          onPress={() => setIsConfirmingRestart(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirmingRestart}
        title={t("fullSetup.restart.title")}
        message={t("fullSetup.restart.message")}
        confirmLabel={t("pluck.startOver.confirm")}
        onConfirm={() => dispatch(clearFullSetup(guitar.id))}
        onClose={() => setIsConfirmingRestart(false)}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1 },
});
