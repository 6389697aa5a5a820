import "../../../../../test/device/installNativeModules";

import { NativeModules } from "react-native";

import { createRinger } from "../../../../../src/core/platform/device/createRinger";

const OCCURRENCE = {
  id: "work@2027-01-04T07:00",
  scheduledAlarmId: "work",
  kind: "alarm",
  title: "Work",
  dueAtMs: 1_799_046_000_000,
  ringingMs: 1_250.5,
  status: "ringing",
};

function listFromNative(occurrence: object) {
  NativeModules.WakelineRinger.listFiredOccurrences.mockResolvedValue(JSON.stringify([occurrence]));
  return createRinger().listFiredOccurrences();
}

it("parses the native list", async () => {
  await expect(listFromNative(OCCURRENCE)).resolves.toEqual([OCCURRENCE]);
});

it("rejects an occurrence with an unknown status", async () => {
  await expect(listFromNative({ ...OCCURRENCE, status: "snoozed" })).rejects.toThrow("status");
});
