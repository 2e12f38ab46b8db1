// The entry point of a release build. dev/index.js is the entry point during development.
import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { createDeviceAdapters } from "@/adapters/createDeviceAdapters";
import { createAppRoot } from "@/createAppRoot";

const { serverUrl, sentryDsn } = Constants.expoConfig.extra;
const adapters = createDeviceAdapters({ serverUrl, sentryDsn });

registerRootComponent(createAppRoot(adapters));
