import { renderHook } from "@testing-library/react-native";

import { createFakeScreenReaderService } from "@dev/screen-reader-fake";

import { useAnnouncement, useChangeAnnouncement } from "../useAnnouncement";
import { ServicesContext } from "../useServices";

/** Renders `hook` once with each of `texts`. */
function listAnnouncements(hook, [initialText, ...laterTexts]) {
  const screenReader = createFakeScreenReaderService();
  screenReader.isEnabled.setValue(true);
  const { rerender } = renderHook(hook, {
    initialProps: initialText,
    wrapper: ({ children }) => (
      <ServicesContext value={{ screenReader }}>{children}</ServicesContext>
    ),
  });
  laterTexts.forEach((text) => rerender(text));
  return screenReader.state.announcements;
}

describe("useAnnouncement", () => {
  it("speaks the first text and each change", () => {
    expect(listAnnouncements(useAnnouncement, ["1", "1", "2"])).toEqual(["1", "2"]);
  });

  it("speaks a text again when it returns", () => {
    expect(listAnnouncements(useAnnouncement, ["1", undefined, "1"])).toEqual(["1", "1"]);
  });
});

describe("useChangeAnnouncement", () => {
  it("speaks only the changes", () => {
    expect(listAnnouncements(useChangeAnnouncement, ["1", "1", "2"])).toEqual(["2"]);
  });
});
