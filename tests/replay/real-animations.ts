import "expo-router/testing-library";

// The import above replaces Reanimated with a mock in which animations end at once and reactions never run.
jest.dontMock("react-native-reanimated");
