import { useDispatch, useSelector } from "react-redux";

import type { RootState } from "@/store/rootReducer";
import type { Settings } from "@/store/settings/slice";
import type { AppDispatch } from "@/store/types";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useAppSelector((state) => state.settings[name]);
}
