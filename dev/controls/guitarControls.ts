import { recordSetupStep } from "@/store/fullSetups/slice";
import { setCurrentProfile } from "@/store/profiles/selectionSlice";
import { saveProfile } from "@/store/profiles/slice";
import { TOOL_RESULT_SCHEMA } from "@/store/setupLog/schema";
import { saveLogEntry } from "@/store/setupLog/slice";
import { FULL_SETUP_STEPS } from "@/types/fullSetupSteps";

import { createSampleCollection } from "../sampleData/collection";
import { EXTENDED_GUITARS, SAMPLE_GUITARS } from "../sampleData/guitars";
import { createSampleLog } from "../sampleData/setupLog";
import { createChoiceControl, type DevContext, type DevControl } from "./DevControl";

const GUITARS = { ...SAMPLE_GUITARS, ...EXTENDED_GUITARS };

export function createGuitarControls({ services, store }: DevContext): DevControl[] {
  const profileId = SAMPLE_GUITARS.electric.id;

  return [
    createChoiceControl({
      name: "guitar",
      label: "Add a sample guitar",
      options: [
        "none",
        "electric",
        "steelString",
        "classical",
        "bass",
        "sevenString",
        "eightString",
        "twelveString",
      ],
      applyValue(name) {
        if (name === "none") return;
        store.dispatch(saveProfile(GUITARS[name]));
        store.dispatch(setCurrentProfile(GUITARS[name].id));
      },
    }),
    createChoiceControl({
      name: "collection",
      label: "Add four more guitars",
      options: ["none", "sample"],
      applyValue(value) {
        if (value === "none") return;
        const { profiles, entries } = createSampleCollection(services.clock.getNowMs());
        for (const profile of profiles) store.dispatch(saveProfile(profile));
        for (const entry of entries) store.dispatch(saveLogEntry(entry));
      },
    }),
    createChoiceControl({
      name: "setupHistory",
      label: "Add a guitar with a history",
      options: ["none", "log", "fullSetup"],
      applyValue(value) {
        if (value === "none") return;
        const entries = createSampleLog(profileId, services.clock.getNowMs());
        const lastRestringAt = entries.find(({ source }) => source === "restring")?.date ?? null;
        store.dispatch(saveProfile({ ...SAMPLE_GUITARS.electric, lastRestringAt }));
        store.dispatch(setCurrentProfile(profileId));
        for (const entry of entries) store.dispatch(saveLogEntry(entry));
        if (value === "log") return;

        const setupEntry = entries.find(({ source }) => source === "fullSetup");
        const record = {
          profileId,
          result: TOOL_RESULT_SCHEMA.parse(setupEntry),
          initialResult: setupEntry?.before,
        };
        for (const step of FULL_SETUP_STEPS) store.dispatch(recordSetupStep({ ...record, step }));
      },
    }),
  ];
}
