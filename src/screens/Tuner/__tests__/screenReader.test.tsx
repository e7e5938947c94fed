import { createTone } from "@dev/audio/synthesis";
import { pressControl, renderApp } from "@test/renderApp";

async function renderAppWithScreenReader() {
  const app = await renderApp();
  app.services.screenReader.isEnabled.setValue(true);
  return { ...app, announcements: app.services.screenReader.state.announcements };
}

it("announces the note, the direction and the offset", async () => {
  const { playSignal, announcements } = await renderAppWithScreenReader();

  await playSignal(createTone(110, { getDetuneCents: () => -14 }));

  expect(announcements).toEqual(["A2, Tune up · −14 cents"]);
});

it("announces a held note every 1.5 s", async () => {
  const { playSignal, announcements } = await renderAppWithScreenReader();

  await playSignal(createTone(110), 3300);

  expect(announcements).toHaveLength(2);
});

it("does not announce a pitch that glides as speech does", async () => {
  const { playSignal, announcements } = await renderAppWithScreenReader();

  await playSignal(createTone(110, { getDetuneCents: (timeS) => 100 * timeS }), 2000);

  expect(announcements).toEqual([]);
});

it("does not interrupt the reading of a sheet", async () => {
  const { playSignal, announcements } = await renderAppWithScreenReader();
  await pressControl("Menu");

  await playSignal(createTone(110));

  expect(announcements).toEqual([]);
});

it("does not interrupt the reading of a tour", async () => {
  const { playSignal, enableTours, announcements } = await renderAppWithScreenReader();
  await enableTours();

  await playSignal(createTone(110));

  expect(announcements).toEqual([]);
});
