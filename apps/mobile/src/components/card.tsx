import { View, type ViewProps } from "react-native";

export function Card({ className = "", ...view }: ViewProps) {
  return <View className={`rounded-card bg-card p-3.5 ${className}`} {...view} />;
}
