import { act, screen } from "@testing-library/react-native";

import { openSetlists } from "@test/openSetlists";
import { advanceTime, pressControl } from "@test/renderApp";

/** Opens the sample set in Stage Mode, after dispatching `actions`. */
export async function openStage(...actions) {
  const app = await openSetlists();
  act(() => actions.forEach((action) => app.store.dispatch(action)));
  await pressControl(/^(Play|Resume) Friday set$/);
  return app;
}

export async function pressPedal({ pedal }, key = "PageDown") {
  act(() => void pedal.emitKeyDown({ key, isRepeat: false }));
  await advanceTime(0);
}

export function getSongTitle() {
  return screen.getAllByRole("heading")[0].props.children;
}

export function getTargetNotes() {
  return screen
    .getAllByLabelText(/^String \d/)
    .map((button) => button.props.accessibilityLabel.split(", ")[1])
    .join(" ");
}
