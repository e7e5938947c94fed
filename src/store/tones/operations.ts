import type { PlayResult } from "@/services/tonePlayer/sampler";
import type { ToneTool } from "@/types/toneTools";

import type { AppThunk } from "../types";
import { selectToolSound } from "./selectors";

export function playTool(tool: ToneTool): AppThunk<Promise<PlayResult>> {
  return (_dispatch, getState, { toneSampler }) =>
    toneSampler.play(selectToolSound(getState(), tool));
}
