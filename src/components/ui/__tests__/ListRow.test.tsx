import { fireEvent, screen } from "@testing-library/react-native";

import { pressControl } from "@test/renderApp";
import { renderComponent } from "@test/renderComponent";

import { ListRow } from "..";

function renderRow() {
  const onPress = jest.fn();
  const onDelete = jest.fn();
  renderComponent(
    <ListRow title="Friday set" subtitle="12 songs" onPress={onPress} onDelete={onDelete} />,
  );
  return { onPress, onDelete, row: screen.getByRole("button", { name: "Friday set, 12 songs" }) };
}

it("offers Delete on a long press", async () => {
  const { onDelete, row } = renderRow();

  fireEvent(row, "longPress");
  await pressControl("Delete");

  expect(onDelete).toHaveBeenCalledTimes(1);
});

it("offers Delete as an accessibility action", () => {
  const { onDelete, row } = renderRow();

  fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "Delete" } });

  expect(onDelete).toHaveBeenCalledTimes(1);
});

it("ignores the press that ends a swipe", () => {
  const { onPress, row } = renderRow();

  fireEvent(row, "swipeableOpenStartDrag");
  fireEvent.press(row);

  expect(onPress).not.toHaveBeenCalled();
});
