import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime } from "./renderApp";

/** Like `pressControl`, for screens with a long list, where a query by role takes seconds. */
export async function pressLabel(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(300);
}
