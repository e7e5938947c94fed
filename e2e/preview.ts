import { type Page, test as baseTest, expect } from "@playwright/test";

/** Chromium only logs these, but the same values crash the app on Android. */
const INVALID_SVG_PATTERN = /^Error: <\w+> attribute (d:|points:|.*(NaN|Infinity))/;

/** Drives the browser preview through the dev panel's controls. */
function createPreview(page: Page, defaultControls: Record<string, string>) {
  return {
    /** Opens the deep link `path` with `controls` as URL parameters. Sound and tours default to off. */
    async open(path = "/", controls: Record<string, string> = {}) {
      await page.goto(
        `${path}?${new URLSearchParams({ sound: "silence", tours: "off", ...defaultControls, ...controls })}`,
      );
      await page.locator("#root").getByRole("heading").first().waitFor();
    },

    /** Changes dev panel fields while the app runs. The panel is hidden at phone size. */
    async setControls(controls: Record<string, string>) {
      for (const [name, value] of Object.entries(controls)) {
        await page
          .locator(`#dev-panel [name=${name}]`)
          .evaluate((field: HTMLInputElement, nextValue) => {
            field.value = nextValue;
            field.dispatchEvent(new Event("change"));
          }, value);
      }
    },
  };
}

export const test = baseTest.extend<{
  defaultControls: Record<string, string>;
  preview: ReturnType<typeof createPreview>;
}>({
  defaultControls: [{}, { option: true }],
  async preview({ page, defaultControls }, runTest) {
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    page.on("console", (message) => {
      if (INVALID_SVG_PATTERN.test(message.text())) pageErrors.push(new Error(message.text()));
    });
    await runTest(createPreview(page, defaultControls));
    expect(pageErrors).toEqual([]);
  },
});
