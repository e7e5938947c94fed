import { screen } from "@testing-library/react-native";
import { useState } from "react";

import { pressControl } from "@test/renderApp";
import { renderComponent } from "@test/renderComponent";

import { Sheet, Text, useDiscardGuard } from "..";

function Form({ hasUnsavedChanges }) {
  useDiscardGuard(hasUnsavedChanges);
  return <Text>Form content</Text>;
}

function FormSheet({ hasUnsavedChanges }) {
  const [isOpen, setIsOpen] = useState(true);

  return (
    <Sheet isOpen={isOpen} title="Form" onClose={() => setIsOpen(false)}>
      <Form hasUnsavedChanges={hasUnsavedChanges} />
    </Sheet>
  );
}

it("unmounts its content after closing", async () => {
  renderComponent(<FormSheet hasUnsavedChanges={false} />);

  await pressControl("Close");

  expect(screen.queryByText("Form content", { includeHiddenElements: true })).toBeNull();
});

it("stays open when the player keeps editing unsaved changes", async () => {
  renderComponent(<FormSheet hasUnsavedChanges />);

  await pressControl("Close");
  await pressControl("Keep editing");

  expect(screen.getByText("Form content")).toBeOnTheScreen();
});

it("closes when the player discards unsaved changes", async () => {
  renderComponent(<FormSheet hasUnsavedChanges />);

  await pressControl("Close");
  await pressControl("Discard");

  expect(screen.queryByText("Form content")).toBeNull();
});
