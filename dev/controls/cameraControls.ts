import { watchSelector } from "@/store/listeners";
import { selectCurrentGuitar } from "@/store/profiles/selectors";

import { DEFAULT_NECK_SCENE } from "../camera/renderNeck";
import { PHONE_TILTS } from "../motion-sensor-fake";
import { PERMISSION_STATUSES } from "../permission-fake";
import {
  createChoiceControl,
  type DevContext,
  type DevControl,
  parseNumberField,
} from "./DevControl";

const DEFAULT_RELIEF_MM = 0.4;

const { backgroundLuma, fretboardLuma, blurMm, stringOffsetMm, isNutAtRight } = DEFAULT_NECK_SCENE;
const NORMAL_VIEW = { backgroundLuma, fretboardLuma, blurMm, stringOffsetMm, isNutAtRight };
const VIEWS = {
  normal: NORMAL_VIEW,
  leftHanded: { ...NORMAL_VIEW, isNutAtRight: true },
  dark: { ...NORMAL_VIEW, backgroundLuma: 45, fretboardLuma: 8 },
  frontLit: { ...NORMAL_VIEW, fretboardLuma: 170 },
  blurred: { ...NORMAL_VIEW, blurMm: 0.9 },
  offCenter: { ...NORMAL_VIEW, stringOffsetMm: 30 },
};

/** Gives the rendered neck the current guitar's scale and gauge, which the measurement relies on. */
function followCurrentGuitar({ services, store }: DevContext): void {
  function updateScene(): void {
    const guitar = selectCurrentGuitar(store.getState());
    if (guitar)
      services.camera.updateScene({
        scaleLengthMm: guitar.scaleLengthMm,
        gaugeInch: guitar.gauges[0],
      });
  }

  updateScene();
  store.dispatch(watchSelector(selectCurrentGuitar, updateScene));
}

export function createCameraControls(context: DevContext): DevControl[] {
  const { camera, motionSensor } = context.services;
  followCurrentGuitar(context);

  return [
    createChoiceControl({
      name: "camera",
      label: "Camera",
      options: [...PERMISSION_STATUSES, "busy"],
      applyValue(value) {
        camera.isBusy.setValue(value === "busy");
        camera.permission.status = value === "busy" ? "granted" : value;
      },
    }),
    {
      name: "reliefMm",
      label: "Neck relief, mm",
      options: [],
      applyValue(text) {
        camera.updateScene({
          reliefMm: parseNumberField(text, DEFAULT_RELIEF_MM),
        });
      },
    },
    createChoiceControl({
      name: "neckView",
      label: "View of the neck",
      options: ["normal", "leftHanded", "dark", "frontLit", "blurred", "offCenter"],
      applyValue: (name) => camera.updateScene(VIEWS[name]),
    }),
    createChoiceControl({
      name: "phoneTilt",
      label: "Phone tilt",
      options: ["level", "upright", "reclined", "rolled", "flat"],
      applyValue: (name) => motionSensor.tilt.setValue(PHONE_TILTS[name]),
    }),
  ];
}
