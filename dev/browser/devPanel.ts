import type { DevControl } from "../controls/DevControl";

/** Applies each control's URL parameter, and adds a field for it. */
export function mountDevPanel(controls: DevControl[]): void {
  const parameters = new URLSearchParams(location.search);
  const rows = controls.map((control) => {
    const value = parameters.get(control.name) ?? control.options[0] ?? "";
    control.applyValue(value);
    return createRow(control, value);
  });
  document.querySelector("#dev-panel")?.append(...rows);
  window.addEventListener("focus", stopPanelFocusEvent, { capture: true });
}

/** The focus trap of an open modal listens on `document`, and would take the focus back. */
function stopPanelFocusEvent(event: FocusEvent): void {
  if (event.target instanceof Element && event.target.closest("#dev-panel"))
    event.stopPropagation();
}

function createRow(control: DevControl, value: string): HTMLLabelElement {
  const field = document.createElement(control.options.length > 0 ? "select" : "input");
  field.append(...control.options.map((option) => new Option(option)));
  field.name = control.name;
  field.value = value;
  field.addEventListener("change", () => control.applyValue(field.value));

  const row = document.createElement("label");
  row.append(control.label, field);
  return row;
}
