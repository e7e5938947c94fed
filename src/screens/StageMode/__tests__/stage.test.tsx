import { screen } from "@testing-library/react-native";
import { StatusBar } from "expo-status-bar";

import { KeepAwake } from "@/components/KeepAwake";
import { LedDisplay } from "@/components/tuner/LedDisplay";
import { addCustomTuning, deleteCustomTuning } from "@/store/customTunings/slice";
import { setMakam } from "@/store/scale/slice";
import { setCurrentIndex } from "@/store/setlists/operations";
import { saveSongs } from "@/store/setlists/songsSlice";
import { updateSettings } from "@/store/settings/slice";
import { setCapo, setTransposition, setTuning } from "@/store/tuning/operations";
import { DARK_PALETTE, RETRO_PALETTE } from "@/themes";
import { createTone } from "@dev/audio/synthesis";
import { SAMPLE_LIBRARY } from "@dev/sampleData/setlists";
import { openSetlists } from "@test/openSetlists";
import { pressControl } from "@test/renderApp";
import { typeText } from "@test/typeText";

import { getTargetNotes, openStage, pressPedal } from "./helpers";

it("acceptance 9: the pedal's next key changes the tuner's targets and the capo", async () => {
  const { services, playSignal } = await openSetlists({ songs: [], setlists: [] });
  await pressControl("Create a setlist");
  typeText("Name", "Gig");
  await pressControl("Save");
  await pressControl("Add song");
  typeText("Title", "Opener");
  await pressControl(/^Tuning/);
  await pressControl(/^Drop D,/, "radio");
  await pressControl("Save");
  await pressControl("Add song");
  typeText("Title", "Closer");
  for (let fret = 1; fret <= 3; fret++) await pressControl("Increase Capo");
  await pressControl("Save");
  await pressControl("Play set");
  expect(getTargetNotes()).toBe("D2 A2 D3 G3 B3 E4");

  await pressPedal(services);
  await playSignal(createTone(98));

  expect(getTargetNotes()).toBe("G2 C3 F3 A♯3 D4 G4");
  expect(screen.getByText("Capo 3")).toBeOnTheScreen();
  expect(screen.getByTestId("tuner-note")).toHaveTextContent("G2");
  expect(screen.getByText("In tune · 0 cents")).toBeOnTheScreen();
});

describe("the song", () => {
  it("shows what changed since the last one", async () => {
    await openStage(setCurrentIndex("friday", 2));

    await pressControl("Next song, Wayfaring Stranger, Guitar · Drop D · capo 2");

    expect(screen.getByText("Low E down to D · capo on fret 2")).toBeOnTheScreen();
  });

  it("shows the reverse change after a step back", async () => {
    await openStage(setCurrentIndex("friday", 3));

    await pressControl("Previous song");

    expect(screen.getByText("Low D up to E · capo off")).toBeOnTheScreen();
  });

  it.each([
    [0, "NEXT"],
    [7, "NEXT · BAĞLAMA"],
  ])("at index %d captions the next one %s", async (index, expectedCaption) => {
    await openStage(setCurrentIndex("friday", index));

    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
  });

  it("is announced when the previous one has the same title", async () => {
    const [firstSong, secondSong] = SAMPLE_LIBRARY.songs;
    const { services } = await openStage(saveSongs([{ ...secondSong, title: firstSong.title }]));
    services.screenReader.isEnabled.setValue(true);

    await pressPedal(services);

    expect(services.screenReader.state.announcements).toEqual(["The Water Is Wide, 2 of 12"]);
  });

  it("keeps the targets of a deleted custom tuning", async () => {
    const notes = ["C2", "F2", "C3", "F3", "A3", "D4"];
    const courseSizes = notes.map(() => 1);

    await openStage(
      addCustomTuning({ id: "custom", instrumentId: "guitar", name: "Low F", notes, courseSizes }),
      saveSongs([{ ...SAMPLE_LIBRARY.songs[0], tuningId: "custom" }]),
      deleteCustomTuning("custom"),
    );

    expect(getTargetNotes()).toBe(notes.join(" "));
  });
});

describe("the tuner", () => {
  it("ignores the Tuner tab's makam, transposition and capo", async () => {
    const { playSignal } = await openStage(setMakam("rast"), setTransposition(-2), setCapo(5));

    await playSignal(createTone(196));

    expect(screen.getByTestId("tuner-note")).toHaveTextContent("G3");
    expect(screen.getByText("In tune · 0 cents")).toBeOnTheScreen();
  });

  it("names a reference pitch other than 440 Hz", async () => {
    await openStage(updateSettings({ refHz: 432 }));

    expect(screen.getByText("432.0 Hz")).toBeOnTheScreen();
  });

  it("uses the chosen display", async () => {
    await openStage(updateSettings({ display: "led" }));

    expect(screen.getByTestId("stage").findAllByType(LedDisplay)).toHaveLength(1);
  });

  it("asks for the capo that its targets include", async () => {
    await openStage(setCurrentIndex("friday", 3));

    expect(screen.getByText("Play with the capo on")).toBeOnTheScreen();
  });

  it("releases a locked string at a next song with the same tuning", async () => {
    const { services } = await openStage(setCurrentIndex("friday", 6));
    await pressControl("String 6, D2");

    await pressPedal(services);

    expect(screen.getByText("Play any string")).toBeOnTheScreen();
  });
});

describe("the screen", () => {
  it.each([
    ["default", DARK_PALETTE],
    ["retro", RETRO_PALETTE],
  ])("is dark in the light appearance with the %s theme", async (theme, palette) => {
    await openStage(updateSettings({ appearance: "light", theme }));

    expect(screen.getByTestId("stage")).toHaveStyle({ backgroundColor: palette.background });
    expect(screen.UNSAFE_getAllByType(StatusBar).at(-1).props.style).toBe("light");
  });

  it("stays on in silence", async () => {
    await openStage();

    expect(screen.UNSAFE_queryAllByType(KeepAwake)).toHaveLength(1);
  });

  it("may rotate", async () => {
    const { services } = await openStage();

    expect(services.system.state.orientation).toBe("any");
  });
});

describe("leaving", () => {
  it("keeps the Tuner tab's own instrument, tuning and capo", async () => {
    const { services } = await openStage(setTuning("ukulele-standard"), setCapo(2));
    await pressPedal(services);

    await pressControl("Leave Stage Mode");
    await pressControl("Tuner", "tab");

    expect(getTargetNotes().split(" ").sort()).toEqual(["A4", "B4", "D4", "F♯4"]);
  });

  it("at the last song offers no resume", async () => {
    await openStage(setCurrentIndex("friday", 11));

    await pressControl("Leave Stage Mode");

    expect(screen.getByRole("button", { name: "Play Friday set" })).toBeOnTheScreen();
  });
});
