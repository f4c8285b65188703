import { vi } from "vitest";

vi.mock("expo-localization", () => import("./fake-localization"));
