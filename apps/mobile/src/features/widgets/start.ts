import { store } from "@/db";

import { host } from "./host";
import { keepWidgetsFresh } from "./keep-fresh";

if (host) keepWidgetsFresh(store, host);
