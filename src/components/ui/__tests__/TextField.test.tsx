import { TextInput } from "react-native";

import { advanceTime } from "@test/renderApp";
import { renderComponent } from "@test/renderComponent";

import { TextField } from "..";

it("delays autoFocus until a sheet has opened", async () => {
  renderComponent(<TextField label="Name" autoFocus />);
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();

  await advanceTime(300);

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

it("announces its error", () => {
  const { services, rerender } = renderComponent(<TextField label="Name" />);
  services.screenReader.isEnabled.setValue(true);

  rerender(<TextField label="Name" error="Enter a name." />);

  expect(services.screenReader.state.announcements).toEqual(["Enter a name."]);
});
