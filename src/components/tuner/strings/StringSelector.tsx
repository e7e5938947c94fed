import type { ReactElement } from "react";

import { getTuningInstrument } from "@/data/instruments";

import { ChromaticPanel } from "./ChromaticPanel";
import { Head } from "./Head";
import { canLayOutHead } from "./Head/geometry";
import { Soundboard } from "./Soundboard";
import type { StringSelectorProps } from "./types";
import { getCourses } from "./useStringState";

/** A drawing of the instrument with its string buttons. It grows to fill its parent. */
export function StringSelector(props: StringSelectorProps): ReactElement {
  const instrument = getTuningInstrument(props.tuning);
  const { shape } = instrument;

  if (shape === "none" || props.strings.length === 0) {
    return <ChromaticPanel tuner={props.tuner} instrument={instrument} />;
  }
  if (shape === "harp" || shape === "zither" || shape === "longZither" || shape === "bridgedZither")
    return <Soundboard {...props} shape={shape} />;
  if (!canLayOutHead(getCourses(props))) return <Soundboard {...props} shape="lute" />;
  return <Head {...props} shape={shape} />;
}
