import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { renderComponent } from "@test/renderComponent";

import { ShutterButton } from "../Capture/ShutterButton";

it("stays opaque while disabled, as Liquid Glass requires", () => {
  renderComponent(<ShutterButton remainingS={null} isDisabled onPress={jest.fn()} />);

  const button = screen.getByRole("button", { disabled: true });

  expect(StyleSheet.flatten(button.props.style).opacity).toBeUndefined();
});
