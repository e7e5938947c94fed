import { HStack, Image, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  shapes,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";

import type { Palette } from "@/themes";

import type { WidgetContent } from "./WidgetService";

interface TunerWidgetProps {
  content: WidgetContent;
  lightPalette: Palette;
  darkPalette: Palette;
}

/**
 * The iOS widget. Babel turns this function into a string that the widget extension evaluates,
 * so it can use only its arguments and the exports of `@expo/ui`, under their own names.
 */
export function TunerWidget(props: TunerWidgetProps, environment: WidgetEnvironment): ReactElement {
  "widget";
  const content = props.content;
  const palette = environment.colorScheme === "dark" ? props.darkPalette : props.lightPalette;
  const isMedium = environment.widgetFamily === "systemMedium";
  // A tinted home screen keeps only opacity, so an opaque fill would hide the text on it.
  const fillColor = palette.label + "12";

  function renderText(
    text: string,
    size: number,
    weight: "medium" | "semibold" | "bold",
    color: string,
  ): ReactElement {
    const modifiers = [
      font({ size, weight }),
      foregroundStyle(color),
      lineLimit(1),
      minimumScaleFactor(0.6),
    ];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  function renderStreak(size: number): ReactElement {
    return (
      <HStack spacing={5}>
        <Image
          systemName={content.hasStreak ? "flame.fill" : "flame"}
          size={size}
          color={content.hasStreak ? palette.outOfTune : palette.secondaryLabel}
        />
        {renderText(content.streakLabel, size, "semibold", palette.label)}
      </HStack>
    );
  }

  const tuning = (
    <VStack alignment="leading" spacing={2} modifiers={[padding({ all: 8 })]}>
      <HStack spacing={5}>
        <Image systemName="tuningfork" size={13} color={palette.inTune} />
        {renderText(content.instrumentLabel, 13, "semibold", palette.secondaryLabel)}
        <Spacer minLength={0} />
      </HStack>
      {renderText(content.tuningLabel, 24, "bold", palette.label)}
      {renderText(content.notesLabel, 15, "medium", palette.secondaryLabel)}
      <Spacer minLength={0} />
      <HStack
        spacing={0}
        modifiers={[frame({ height: 34 }), background(fillColor, shapes.capsule())]}
      >
        <Spacer minLength={6} />
        {isMedium
          ? renderText(content.actionLabel, 14, "semibold", palette.label)
          : renderStreak(13)}
        <Spacer minLength={6} />
      </HStack>
    </VStack>
  );

  const week = (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[
        frame({ width: 140 }),
        padding({ all: 12 }),
        background(fillColor, shapes.roundedRectangle({ cornerRadius: 16 })),
      ]}
    >
      {renderStreak(17)}
      {renderText(content.todayLabel, 13, "medium", palette.secondaryLabel)}
      <Spacer minLength={0} />
      <HStack spacing={0}>
        {content.week.map((day, index) => (
          <VStack key={index} spacing={4} modifiers={[frame({ width: 20 })]}>
            <Image
              systemName={day.isGoalMet ? "checkmark.circle.fill" : "circle"}
              size={16}
              color={day.isGoalMet ? palette.inTune : palette.secondaryLabel}
            />
            {renderText(day.label, 11, "semibold", palette.secondaryLabel)}
          </VStack>
        ))}
      </HStack>
    </VStack>
  );

  return (
    <HStack
      spacing={4}
      modifiers={[
        padding({ all: 8 }),
        containerBackground(palette.card, "widget"),
        widgetURL("truepeg://tuner"),
      ]}
    >
      {tuning}
      {isMedium && week}
    </HStack>
  );
}
