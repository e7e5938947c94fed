import { setupServer } from "msw/native";

// The app has no server, so a network request fails the test that made it.
const server = setupServer();
const requestedUrls = [];

server.events.on("request:start", ({ request }) => requestedUrls.push(request.url));

beforeAll(() => server.listen({ onUnhandledRequest: "error" }));

afterEach(() => {
  const urls = requestedUrls.splice(0);
  if (urls.length > 0) throw new Error(`Unexpected network requests: ${urls.join(", ")}`);
});

afterAll(() => server.close());
