import { fireEvent, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { TextInput } from "react-native";

import { advanceTime } from "@test/renderApp";
import { renderComponent } from "@test/renderComponent";

import { ScrollIntoViewContext, Sheet, TextField, type TextFieldHandle } from "..";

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

describe("in a scroll view", () => {
  function renderInScrollView(children) {
    const scrollIntoView = jest.fn();
    renderComponent(
      <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>,
    );
    return scrollIntoView;
  }

  it("scrolls into view when it is focused and invalid", () => {
    const scrollIntoView = renderInScrollView(<TextField label="Name" error="Enter a name." />);

    fireEvent(screen.getByLabelText("Name"), "focus");

    expect(scrollIntoView).toHaveBeenCalledTimes(1);
  });

  it("does not scroll for an error while it has no focus", () => {
    const scrollIntoView = renderInScrollView(<TextField label="Name" error="Enter a name." />);

    expect(scrollIntoView).not.toHaveBeenCalled();
  });

  it("scrolls into view when a form focuses it again", () => {
    const ref = createRef<TextFieldHandle>();
    const scrollIntoView = renderInScrollView(<TextField ref={ref} label="Name" />);
    fireEvent(screen.getByLabelText("Name"), "focus");

    ref.current?.focus();

    expect(scrollIntoView).toHaveBeenCalledTimes(1);
  });

  it("does not scroll the screen behind its sheet", () => {
    const scrollIntoView = renderInScrollView(
      <Sheet isOpen title="Form" onClose={jest.fn()}>
        <TextField label="Name" error="Enter a name." />
      </Sheet>,
    );

    fireEvent(screen.getByLabelText("Name"), "focus");

    expect(scrollIntoView).not.toHaveBeenCalled();
  });
});
