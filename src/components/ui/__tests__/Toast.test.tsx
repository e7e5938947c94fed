import { screen, within } from "@testing-library/react-native";
import CheckIcon from "lucide-react-native/icons/check";
import { useState } from "react";

import { advanceTime, pressControl } from "@test/renderApp";
import { renderComponent } from "@test/renderComponent";

import { Button, Screen, Sheet, useShowToast } from "..";
import { Overlay } from "../Overlay";

function FormSheet({ action }) {
  const [isOpen, setIsOpen] = useState(true);
  const showToast = useShowToast();

  return (
    <Screen header={null}>
      <Sheet isOpen={isOpen} title="Form" onClose={() => setIsOpen(false)}>
        <Button
          label="Save"
          onPress={() => showToast({ icon: CheckIcon, message: "Saved", action })}
        />
      </Sheet>
    </Screen>
  );
}

async function showToastFromSheet() {
  renderComponent(<FormSheet />);
  await pressControl("Save");
}

it("shows in the overlay of an open sheet", async () => {
  await showToastFromSheet();

  expect(within(screen.UNSAFE_getByType(Overlay)).getByText("Saved")).toBeOnTheScreen();
});

it("stays visible after the sheet closes", async () => {
  await showToastFromSheet();

  await pressControl("Close");

  expect(screen.getByText("Saved")).toBeOnTheScreen();
});

it("is dismissed by a tap", async () => {
  await showToastFromSheet();

  await pressControl("Saved", "alert");

  expect(screen.queryByText("Saved")).toBeNull();
});

it("is dismissed after 3.5 s", async () => {
  await showToastFromSheet();

  await advanceTime(3500);

  expect(screen.queryByText("Saved")).toBeNull();
});

describe("with a screen reader", () => {
  async function showToastWithAction() {
    const action = { label: "Undo", onPress: jest.fn() };
    const { screenReader } = renderComponent(<FormSheet action={action} />).services;
    screenReader.isEnabled.setValue(true);
    await pressControl("Save");
    return screenReader;
  }

  it("is announced", async () => {
    const screenReader = await showToastWithAction();

    expect(screenReader.state.announcements).toEqual(["Saved"]);
  });

  it("keeps its action without a timeout", async () => {
    await showToastWithAction();

    await advanceTime(60_000);

    expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
  });
});
