import { act, screen } from "@testing-library/react-native";

import { updateSettings } from "@/store/settings/slice";
import { createFakeServices } from "@dev/fakeServices";
import { advanceTime, pressControl, renderApp } from "@test/renderApp";

async function renderWithInvalidSetting() {
  const services = createFakeServices();
  await services.storage.writeRows([["settings/v1/0", '{"refHz":"high"}']]);
  return renderApp(services);
}

it("shows a failed write until a retry succeeds", async () => {
  const { services, store } = await renderApp();
  services.storage.state.areWritesFailing = true;
  act(() => void store.dispatch(updateSettings({ refHz: 432 })));
  await advanceTime(250);
  expect(screen.getByText("Your latest changes aren’t saved yet")).toBeOnTheScreen();

  services.storage.state.areWritesFailing = false;
  await advanceTime(5000);

  expect(screen.queryByText("Your latest changes aren’t saved yet")).toBeNull();
});

it("says that stored data is invalid", async () => {
  await renderWithInvalidSetting();

  expect(screen.getByText("Some saved items couldn’t be opened")).toBeOnTheScreen();
});

it("does not repeat a notice that the player has closed", async () => {
  const { relaunchApp } = await renderWithInvalidSetting();

  await pressControl("Close");
  await relaunchApp();

  expect(screen.queryByText("Some saved items couldn’t be opened")).toBeNull();
});
