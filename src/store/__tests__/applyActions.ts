import { launchStore } from "@test/launchStore";

export async function applyActions(actions, services) {
  const { store } = await launchStore(services);
  // Lets the first entitlement check finish.
  await jest.advanceTimersByTimeAsync(0);
  actions.forEach((action) => store.dispatch(action));
  return store.getState();
}
