// The system also starts the app with no screen, so this cannot wait for React.
import "@/src/features/widgets/start";

import "@/src/features/recorder/recorder";

import { registerRootComponent } from "expo";

import { App } from "@/app/app";

registerRootComponent(App);
