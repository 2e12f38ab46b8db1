// Drives React Native's mock of AppState, which records its listeners and never calls them.

import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

beforeEach(() => AppState.addEventListener.mockClear());

export function changeAppState(state) {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  return act(async () => listeners.forEach((listener) => listener(state)));
}
