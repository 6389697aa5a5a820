import { createApp } from "./src/app/createApp";
import { registerApp } from "./src/app/registerApp";
import { createDeviceDependencies } from "./src/core/platform/device/createDeviceDependencies";

registerApp(createApp(createDeviceDependencies()));
