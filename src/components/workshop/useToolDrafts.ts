import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import type { Guitar } from "@/store/profiles/selectors";
import { selectToolDrafts, type ToolDrafts, updateToolDrafts } from "@/store/toolDrafts/slice";

/** Returns the guitar's unsaved measurements, which survive a restart, and their setter. */
export function useToolDrafts(guitar: Guitar): [ToolDrafts, (changes: ToolDrafts) => void] {
  const dispatch = useAppDispatch();
  const drafts = useAppSelector((state) => selectToolDrafts(state, guitar));
  return [drafts, (changes) => dispatch(updateToolDrafts({ guitar, changes }))];
}
