import { act, fireEvent, screen } from "@testing-library/react-native";

import { updateSettings } from "@/store/settings/slice";
import { pressLabel } from "@test/pressLabel";
import { advanceTime, pressControl, renderApp } from "@test/renderApp";
import { typeQuery } from "@test/typeText";

async function openPractice(settings = {}) {
  const app = await renderApp();
  act(() => void app.store.dispatch(updateSettings(settings)));
  await pressControl("Practice", "tab");
  return app;
}

async function openChords(settings = {}) {
  const app = await openPractice(settings);
  await pressLabel(/^Chords/);
  return app;
}

async function selectUkulele() {
  fireEvent(screen.UNSAFE_getAllByProps({ selectedIndex: 0 }).at(-1), "change", {
    nativeEvent: { selectedSegmentIndex: 1 },
  });
  await advanceTime(100);
}

/** Derives each note from its sample's name and playback rate. */
function listPlayedMidis({ tonePlayer }) {
  return tonePlayer.state.players.map(({ sampleName, rate }) =>
    Math.round(Number(/\d+/.exec(sampleName)[0]) + 12 * Math.log2(rate)),
  );
}

describe("the chord list", () => {
  it("shows the chords of the chosen root", async () => {
    await openChords();
    await pressLabel("D");
    expect(screen.getByLabelText("D minor")).toBeOnTheScreen();
    expect(screen.queryByLabelText("C minor")).toBeNull();
  });

  it("shows the chosen type on every root", async () => {
    await openChords();
    await pressLabel("Type");
    await pressLabel("sus4");
    expect(screen.getAllByLabelText(/suspended 4$/)).toHaveLength(12);
  });

  it("returns to C when the other instrument lacks the chosen type", async () => {
    await openChords();
    await pressLabel("Type");
    await pressLabel("5");
    await selectUkulele();
    expect(screen.getByLabelText("C major")).toBeOnTheScreen();
  });

  it("shows a search result with the accidental that was typed", async () => {
    await openChords({ spelling: "sharp" });
    await typeQuery("bbm7");
    expect(screen.getByText("B♭m7")).toBeOnTheScreen();
  });

  it("offers to clear a search without results", async () => {
    await openChords();
    await typeQuery("xyz");
    fireEvent.press(screen.getByText("Clear search"));
    await advanceTime(100);
    expect(screen.getByLabelText("C major")).toBeOnTheScreen();
  });

  it("names chords in the player's note names", async () => {
    await openChords({ noteNames: "solfege", spelling: "flat" });
    await pressLabel("Mi♭");
    expect(screen.getByText("Mi♭ m7")).toBeOnTheScreen();
  });
});

describe("the chord sheet", () => {
  it("strums the chosen voicing", async () => {
    const { services } = await openChords();
    await pressLabel("C major");
    await pressLabel("Shape 4 of 4");
    await pressLabel("Play");
    expect(listPlayedMidis(services)).toEqual([48, 55, 60, 64, 67, 72]);
  });

  it("strums a ukulele from its high G string", async () => {
    const { services } = await openChords();
    await selectUkulele();
    await pressLabel("C major");
    await pressLabel("Play");
    expect(listPlayedMidis(services)).toEqual([67, 60, 64, 72]);
  });

  it("plays a ukulele chord with the ukulele voice", async () => {
    const { services } = await openChords();
    await selectUkulele();
    await pressLabel("C major");
    await pressLabel("Play");
    expect(services.tonePlayer.state.players[0].sampleName).toBe("ukulele-67");
  });

  it("plays one note of the chord", async () => {
    const { services } = await openChords();
    await pressLabel("C minor");
    await pressLabel("Play E♭");
    expect(listPlayedMidis(services)).toEqual([63]);
  });

  it("names the finger that makes a barre", async () => {
    await openChords();
    await pressLabel("F");
    await pressLabel("F major");
    expect(screen.getByText("Index (barre)")).toBeOnTheScreen();
  });

  it("describes the diagram to a screen reader", async () => {
    await openChords();
    await pressLabel("C major");
    expect(
      screen.getByLabelText(/^String 6 not played. String 5, fret 3, finger 3.*String 1 open$/),
    ).toBeOnTheScreen();
  });
});

describe("the Practice tab", () => {
  it("offers first chords before any has been opened", async () => {
    await openPractice();
    expect(screen.getByText("FIRST CHORDS TO LEARN")).toBeOnTheScreen();
    expect(screen.getByLabelText("E minor")).toBeOnTheScreen();
  });

  it("fills the row with suggestions after one chord", async () => {
    await openPractice();
    await pressLabel("C major");
    await pressLabel("Close");
    expect(screen.getByText("RECENT AND SUGGESTED CHORDS")).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/major|minor/)).toHaveLength(3);
  });

  it("keeps the last three chords across a restart, the latest first", async () => {
    const { relaunchApp } = await openChords();
    for (const name of ["C dominant 7", "C minor", "C minor 7", "C major 7", "C minor"]) {
      await pressLabel(name);
      await pressLabel("Close");
    }
    await relaunchApp();
    await pressControl("Practice", "tab");

    const cards = screen.getAllByLabelText(/^C /);
    expect(screen.getByText("RECENT CHORDS")).toBeOnTheScreen();
    expect(cards.map((card) => card.props.accessibilityLabel)).toEqual([
      "C minor",
      "C major 7",
      "C minor 7",
    ]);
  });
});
