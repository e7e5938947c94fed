import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime } from "./renderApp";

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Types into the screen's search field, and waits for the list to update. */
export async function typeQuery(query: string) {
  fireEvent.changeText(screen.getByPlaceholderText(/^Search/), query);
  await advanceTime(100);
}
