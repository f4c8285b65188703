import AsyncStorage from "@react-native-async-storage/async-storage";

/** Things that happen once, and stay so. */
export type Flag = "onboarded" | "sample-removed" | "health-asked" | `dismissed-${string}`;

export async function isFlagSet(flag: Flag): Promise<boolean> {
  return (await AsyncStorage.getItem(flag)) !== null;
}

export function setFlag(flag: Flag): Promise<void> {
  return AsyncStorage.setItem(flag, "1");
}
