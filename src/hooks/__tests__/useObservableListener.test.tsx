import { renderHook } from "@testing-library/react-native";
import { useEffect } from "react";

import { createObservable } from "@/lib/observable";

import { useObservableListener } from "../useObservable";

it("ignores a change that a parent's cleanup makes while both unmount", () => {
  const status = createObservable("listening");
  const onChange = jest.fn();
  function Parent({ children }) {
    useEffect(() => () => status.setValue("idle"), []);
    return children;
  }
  const { unmount } = renderHook(() => useObservableListener(status, onChange), {
    wrapper: Parent,
  });

  unmount();

  expect(onChange).not.toHaveBeenCalled();
});
