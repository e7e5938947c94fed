import { findFocusedRoute } from "@react-navigation/native";
import { NativeStackView } from "@react-navigation/native-stack";
import { fireEvent, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import type { ReactTestInstance } from "react-test-renderer";

export interface Control {
  kind: "button" | "field" | "slider" | "datePicker";
  label: string;
  element: ReactTestInstance;
}

/** What a player can see and reach. */
export interface ScreenView {
  screenName: string;
  controls: Control[];
  texts: string[];
}

/** Jest has no layout, and some controls render only after their container has a size. */
const LAYOUT = { x: 0, y: 0, width: 358, height: 320 };

const measuredElements = new WeakSet<ReactTestInstance>();

/** In order of mounting, which is the stacking order of native overlays. */
let openOverlays: ReactTestInstance[] = [];

function isUnreachable({ type, props }: ReactTestInstance): boolean {
  if (props["aria-hidden"] || props.pointerEvents === "none") return true;
  if (typeof type !== "string") return false;
  const style = StyleSheet.flatten(props.style);
  return type === "RNSVGSvgView" || style?.display === "none" || style?.pointerEvents === "none";
}

function listReachableElements(root: ReactTestInstance): ReactTestInstance[] {
  const elements: ReactTestInstance[] = [];

  function visitNode(node: ReactTestInstance | string): void {
    if (typeof node === "string" || isUnreachable(node)) return;
    elements.push(node);
    node.children.forEach(visitNode);
  }

  visitNode(root);
  return elements;
}

function isOverlay({ type, props }: ReactTestInstance): boolean {
  return type === "RNSFullWindowOverlay" || props.accessibilityViewIsModal === true;
}

function findTopOverlay(elements: ReactTestInstance[]): ReactTestInstance | undefined {
  const overlays = elements.filter(isOverlay);
  openOverlays = [...new Set([...openOverlays, ...overlays])].filter((overlay) =>
    overlays.includes(overlay),
  );
  return openOverlays.at(-1);
}

function getControlKind({ type, props }: ReactTestInstance): Control["kind"] | undefined {
  if (type === "TextInput") return "field";
  if (type === "RNCSlider") return "slider";
  if (type === "RNDateTimePicker") return "datePicker";
  // A disabled Pressable declines to become the responder.
  return props.onClick && props.onStartShouldSetResponder?.() ? "button" : undefined;
}

function listControls(hostElements: ReactTestInstance[]): Control[] {
  return hostElements.flatMap((element) => {
    const kind = getControlKind(element);
    return kind ? [{ kind, element, label: element.props.accessibilityLabel ?? "" }] : [];
  });
}

function isHostElement({ type }: ReactTestInstance): boolean {
  return typeof type === "string";
}

/** Sends each new view its first layout event. */
function layOutElements(): ReactTestInstance[] {
  const elements = listReachableElements(screen.UNSAFE_root);
  const newElements = elements
    .filter(isHostElement)
    .filter((element) => !measuredElements.has(element) && element.props.onLayout);
  if (newElements.length === 0) return elements;

  for (const element of newElements) {
    measuredElements.add(element);
    fireEvent(element, "layout", { nativeEvent: { layout: LAYOUT }, persist() {} });
  }
  return layOutElements();
}

function getScreenName(elements: ReactTestInstance[]): string {
  const stackView = elements.find(({ type }) => type === NativeStackView);
  if (stackView === undefined) return "Error";
  const { name } = findFocusedRoute(stackView.props.state)!;
  // The tabs have no state until the first one is left.
  return name === "Tabs" ? "Tuner" : name;
}

export function inspectScreen(): ScreenView {
  const elements = layOutElements();
  const overlay = findTopOverlay(elements.filter(isHostElement));
  const hostElements = (overlay ? listReachableElements(overlay) : elements).filter(isHostElement);

  return {
    screenName: getScreenName(elements),
    controls: listControls(hostElements),
    texts: hostElements
      .filter(({ type }) => type === "Text")
      .flatMap(({ children }) => children.filter((child) => typeof child === "string")),
  };
}
