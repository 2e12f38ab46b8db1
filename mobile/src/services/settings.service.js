// Settings belong to the device, so they outlive a sign-out and apply on the sign-in screen.

import { getProperty, setProperty } from "@/db/property.repository";

const SETTINGS_KEY = "settings";

export const DEFAULT_SETTINGS = {
  isHighContrast: false,
  isWifiOnly: false,
  pageBrightnessPercent: 100,
};

export async function readSettings(deviceDatabase) {
  return { ...DEFAULT_SETTINGS, ...(await getProperty(deviceDatabase, SETTINGS_KEY)) };
}

export function writeSettings(deviceDatabase, changes) {
  return deviceDatabase.transaction(async (transaction) => {
    const settings = await getProperty(transaction, SETTINGS_KEY);
    await setProperty(transaction, SETTINGS_KEY, { ...settings, ...changes });
  });
}
