// Gives FlashList a 900-point viewport, without which it renders every row. Import it first.
import "@shopify/flash-list/jestSetup";

// That setup also replaces `FlashList` with an export that version 2.0.2 does not have.
jest.dontMock("@shopify/flash-list");
