import { useMutation } from "@tanstack/react-query";
import { Linking } from "react-native";

import { Button } from "@/src/components/button";

import { billing } from "../billing/billing";

const PAGES = {
  apple: {
    terms: "https://www.apple.com/legal/internet-services/itunes/dev/stdeula/",
    subscriptions: "https://apps.apple.com/account/subscriptions",
  },
  google: {
    terms: "https://play.google.com/about/play-terms/",
    subscriptions: "https://play.google.com/store/account/subscriptions",
  },
};

type Props = { label: string; page: "terms" | "subscriptions" };

export function StoreLink({ label, page }: Props) {
  const { mutate: open } = useMutation({ mutationFn: (url: string) => Linking.openURL(url) });
  const { seller } = billing;
  if (seller === "standIn") return null;
  return <Button look="quiet" label={label} onPress={() => open(PAGES[seller][page])} />;
}
