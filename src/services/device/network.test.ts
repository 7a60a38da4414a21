import NetInfo from "@react-native-community/netinfo";

import { deviceNetwork } from "./network";

jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

function reportStates(states) {
  const reports = [];
  deviceNetwork.subscribeToConnectivity((isConnected) => reports.push(isConnected));
  states.forEach(NetInfo.addEventListener.mock.lastCall[0]);
  return reports;
}

test("a switch from Wi-Fi to cellular is reported", () => {
  expect(
    reportStates([
      { type: "wifi", isConnected: true },
      { type: "cellular", isConnected: true },
    ]),
  ).toEqual([true, true]);
});

test("a change of signal strength is not reported", () => {
  expect(
    reportStates([80, 40].map((strength) => ({ type: "wifi", isConnected: true, details: { strength } }))),
  ).toEqual([true]);
});

test("an unknown state counts as connected", () => {
  expect(reportStates([{ type: "unknown", isConnected: null }])).toEqual([true]);
});
