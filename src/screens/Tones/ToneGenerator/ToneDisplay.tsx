import type { ReactElement } from "react";

import { FittedDrawing } from "@/components/drawing/FittedDrawing";
import { NoteLabel } from "@/components/tuner/NoteLabel";
import { Text, VStack } from "@/components/ui";
import { usePitchFormat } from "@/hooks/usePitchFormat";
import type { Tone } from "@/lib/tones/voice";

import { StandingWave } from "./StandingWave";

const SIZE = { width: 358, height: 300 };
const MIN_FREQUENCY_FONT_SIZE = 15;

interface ToneDisplayProps {
  tone: Tone;
  isPlaying: boolean;
}

export function ToneDisplay({ tone, isPlaying }: ToneDisplayProps): ReactElement {
  const { formatFrequency } = usePitchFormat();

  return (
    <FittedDrawing size={SIZE}>
      {(scale) => (
        <>
          <VStack accessible align="center" gap="xxs">
            <NoteLabel
              note={tone}
              fontSize={124 * scale}
              color={isPlaying ? "inTune" : "label"}
              octaveColor="secondaryLabel"
              octaveScale={0.4}
            />
            <Text
              variant="headline"
              isTabular
              maxFontSizeMultiplier={1}
              style={{
                marginTop: -12 * scale,
                fontSize: Math.max(MIN_FREQUENCY_FONT_SIZE, 22 * scale),
              }}
            >
              {formatFrequency(tone.frequencyHz, 2)}
            </Text>
          </VStack>
          <StandingWave frequencyHz={tone.frequencyHz} isPlaying={isPlaying} />
        </>
      )}
    </FittedDrawing>
  );
}
