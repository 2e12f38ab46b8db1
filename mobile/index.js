// The entry point of a release build. dev/index.js is the entry point during development.
import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { createDeviceAdapters } from "@/adapters/createDeviceAdapters";
import { createAppRoot } from "@/createAppRoot";

const adapters = createDeviceAdapters({ serverUrl: Constants.expoConfig.extra.serverUrl });

registerRootComponent(createAppRoot(adapters));
