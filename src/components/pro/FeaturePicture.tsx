import type { ComponentType, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CORNERS, PaletteContext, useDarkPalette } from "@/themes";
import type { ProFeature } from "@/types/proFeatures";

import {
  FullSetupPicture,
  PickupBalancePicture,
  SetupLogPicture,
  StringTensionPicture,
} from "./pictures/chartPictures";
import {
  GeneralPicture,
  LedPicture,
  PrecisionPicture,
  WavePicture,
} from "./pictures/displayPictures";
import { InstrumentsPicture } from "./pictures/InstrumentsPicture";
import { IntonationMapPicture, NeckReliefPicture, SaddlesPicture } from "./pictures/neckPictures";
import {
  DronePicture,
  MetronomePicture,
  SetlistPicture,
  StageModePicture,
  ToneGeneratorPicture,
} from "./pictures/practicePictures";
import { MakamPicture, StrumPicture, TemperamentsPicture } from "./pictures/tuningPictures";

const PICTURES: Record<ProFeature, ComponentType> = {
  general: GeneralPicture,
  intonationMap: IntonationMapPicture,
  saddles: SaddlesPicture,
  neckRelief: NeckReliefPicture,
  pickupBalance: PickupBalancePicture,
  stringTension: StringTensionPicture,
  setupLog: SetupLogPicture,
  fullSetup: FullSetupPicture,
  strum: StrumPicture,
  precision: PrecisionPicture,
  temperaments: TemperamentsPicture,
  makam: MakamPicture,
  ledDisplay: LedPicture,
  waveDisplay: WavePicture,
  instruments: InstrumentsPicture,
  fullMetronome: MetronomePicture,
  toneGenerator: ToneGeneratorPicture,
  drone: DronePicture,
  setlists: SetlistPicture,
  stageMode: StageModePicture,
};

/** A drawing of `feature`, on a panel that is dark in every palette. */
export function FeaturePicture({ feature }: { feature: ProFeature }): ReactElement {
  const palette = useDarkPalette();
  const Picture = PICTURES[feature];

  return (
    <View
      aria-hidden
      style={[styles.panel, { backgroundColor: palette.sheet, borderColor: palette.separator }]}
    >
      <PaletteContext value={palette}>
        <Picture />
      </PaletteContext>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { ...CORNERS.lg, alignSelf: "stretch", borderWidth: 1, overflow: "hidden" },
});
