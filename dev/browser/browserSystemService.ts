import { createFakeSystemService, type FakeSystemService } from "../system-fake";

/** Turns the phone-sized frame of dev/public/index.html with the orientation lock. */
export function createBrowserSystemService(): FakeSystemService {
  return {
    ...createFakeSystemService(),
    async lockOrientation(orientation) {
      document.body.dataset.orientation = orientation;
    },
  };
}
