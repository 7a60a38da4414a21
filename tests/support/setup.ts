for (const [name, value] of Object.entries(globalThis.nodeGlobals)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// Android draws an icon as a hidden text glyph, which Testing Library would include in a button's accessible name.
jest.mock("expo-symbols", () => ({ SymbolView: "SymbolView" }));
