import { useNavigation } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import CheckIcon from "lucide-react-native/icons/check";
import GaugeIcon from "lucide-react-native/icons/gauge";
import { type ReactElement, useLayoutEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";

import { GlossaryLinks } from "@/components/glossary/GlossaryLinks";
import { KeepAwake } from "@/components/KeepAwake";
import { StackScreen } from "@/components/StackScreen";
import { TourTarget } from "@/components/tour";
import {
  Button,
  HStack,
  IconButton,
  ProgressBar,
  RowGroup,
  Section,
  Text,
  useShowToast,
  VStack,
} from "@/components/ui";
import { GuitarGate } from "@/components/workshop/GuitarGate";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { getRestringSteps, type RestringStep } from "@/lib/setup/restringSteps";
import { setCurrentProfile } from "@/store/profiles/selectionSlice";
import type { Guitar } from "@/store/profiles/selectors";
import { finishRestring } from "@/store/restringProgress/finishRestring";
import { setStepChecked } from "@/store/restringProgress/slice";
import type { RootStackParamList } from "@/types/routes";

import { DeletedGuitar } from "./DeletedGuitar";
import { StepCard } from "./StepCard";
import { StepRow } from "./StepRow";
import { TERM_IDS_BY_STEP } from "./stepTerms";

export function RestringScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, "Restring">): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profileId = route.params?.profileId;
  const isDeleted = useAppSelector(
    (state) => profileId !== undefined && state.profiles[profileId] === undefined,
  );

  useLayoutEffect(() => {
    if (profileId !== undefined && !isDeleted) dispatch(setCurrentProfile(profileId));
  }, [dispatch, isDeleted, profileId]);

  if (isDeleted) return <DeletedGuitar />;
  return (
    <GuitarGate title={t("restring.title")}>{(guitar) => <Guide guitar={guitar} />}</GuitarGate>
  );
}

function Guide({ guitar }: { guitar: Guitar }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const scrollViewRef = useRef<ScrollView>(null);
  const checkedSteps = useAppSelector((state) => state.restringProgress[guitar.id]);
  const [chosenStep, setChosenStep] = useState<RestringStep | undefined>();
  const steps = getRestringSteps(guitar);
  const remainingSteps = steps.filter((step) => !checkedSteps?.includes(step));
  const currentStep = chosenStep ?? remainingSteps[0] ?? steps[steps.length - 1];
  const currentIndex = steps.indexOf(currentStep);
  const isLastStep = currentIndex === steps.length - 1;

  function showStep(step: RestringStep): void {
    setChosenStep(step);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  function checkStep(step: RestringStep, isChecked: boolean): void {
    dispatch(setStepChecked({ profileId: guitar.id, step, isChecked }));
  }

  function advanceStep(): void {
    checkStep(currentStep, true);
    showStep(steps[currentIndex + 1]);
  }

  function finishGuide(): void {
    if (!navigation.isFocused()) return;
    dispatch(finishRestring(guitar.id));
    showToast({
      icon: CheckIcon,
      message: t("restring.finished", { days: guitar.stringLifeDays }),
    });
    navigation.goBack();
  }

  const footer = (
    <HStack>
      <TourTarget name="tuner">
        <IconButton
          icon={GaugeIcon}
          size={52}
          accessibilityLabel={t("guitars.tune")}
          onPress={() => navigation.navigate("GuitarTuner")}
        />
      </TourTarget>
      <VStack isFlexible>
        <TourTarget name="next">
          <Button
            icon={CheckIcon}
            label={t(isLastStep ? "restring.finish" : "restring.next")}
            onPress={isLastStep ? finishGuide : advanceStep}
          />
        </TourTarget>
      </VStack>
    </HStack>
  );

  return (
    <StackScreen
      title={t("restring.title")}
      tour={{ id: "Restring", steps: t("restring.tour", { returnObjects: true }) }}
      scrollViewRef={scrollViewRef}
      footer={footer}
    >
      <HStack gap="md">
        <VStack isFlexible>
          <ProgressBar
            ratio={1 - remainingSteps.length / steps.length}
            accessibilityLabel={t("restring.progress")}
          />
        </VStack>
        <Text variant="callout" color="secondaryLabel" isTabular>
          {t("restring.stepNumber", { number: currentIndex + 1, total: steps.length })}
        </Text>
      </HStack>
      <StepCard guitar={guitar} step={currentStep} />
      <GlossaryLinks termIds={TERM_IDS_BY_STEP[currentStep]} />
      <Section title={t("restring.allSteps")}>
        <RowGroup>
          {steps.map((step, index) => (
            <StepRow
              key={step}
              number={index + 1}
              title={t(`restring.steps.${step}.title`)}
              isChecked={!remainingSteps.includes(step)}
              isCurrent={step === currentStep}
              onCheckedChange={(isChecked) => checkStep(step, isChecked)}
              onShow={() => showStep(step)}
            />
          ))}
        </RowGroup>
      </Section>
      {!isLastStep && (
        <Button variant="outline" label={t("restring.finishNow")} onPress={finishGuide} />
      )}
      <KeepAwake />
    </StackScreen>
  );
}
