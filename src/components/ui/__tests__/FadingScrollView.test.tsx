import { fireEvent, render, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { FadingScrollView, MAX_FADE_HEIGHT } from "../FadingScrollView";

const VIEWPORT = { width: 390, height: 600 };

function renderScrolledView(contentHeight: number, offset: number) {
  render(<FadingScrollView testID="scroll-view" />);
  const scrollView = screen.getByTestId("scroll-view");
  fireEvent(scrollView, "layout", { nativeEvent: { layout: VIEWPORT } });
  fireEvent(scrollView, "contentSizeChange", VIEWPORT.width, contentHeight);
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: offset } } });
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ["neither edge of content that fits", 600, 0, { top: 0, bottom: 0 }],
  ["only the bottom at the start", 1000, 0, { top: 0, bottom: MAX_FADE_HEIGHT.bottom }],
  ["both edges in the middle", 1000, 200, MAX_FADE_HEIGHT],
  ["only the top at the end", 1000, 400, { top: MAX_FADE_HEIGHT.top, bottom: 0 }],
])("fades %s", (_, contentHeight, offset, expectedHeights) => {
  renderScrolledView(contentHeight, offset);

  expect(screen.getByTestId("top-fade")).toHaveStyle({ height: expectedHeights.top });
  expect(screen.getByTestId("bottom-fade")).toHaveStyle({ height: expectedHeights.bottom });
});

it("draws no fade while the keyboard is visible", () => {
  jest.spyOn(Keyboard, "isVisible").mockReturnValue(true);

  renderScrolledView(1000, 200);

  expect(screen.queryByTestId("bottom-fade")).toBeNull();
});
