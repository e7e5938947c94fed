import { renderHook } from "@testing-library/react-native";

import { createFakeSystemService } from "@dev/system-fake";

import { useOrientationLock } from "../useOrientationLock";
import { ServicesContext } from "../useServices";

function renderInLandscape() {
  const system = createFakeSystemService();
  const wrapper = ({ children }) => (
    <ServicesContext value={{ system }}>{children}</ServicesContext>
  );
  return { system, ...renderHook(() => useOrientationLock("landscape"), { wrapper }) };
}

it("locks the orientation while mounted", () => {
  const { system } = renderInLandscape();

  expect(system.state.orientation).toBe("landscape");
});

it("restores portrait on unmount", () => {
  const { system, unmount } = renderInLandscape();

  unmount();

  expect(system.state.orientation).toBe("portrait");
});
