import { Notice } from "@/src/components/notice";

import { GapRemedy } from "./gap-remedy";
import { bannerOf, type Gap } from "../domain/gaps";
import { useGapWording } from "../hooks/use-gap-wording";

type Props = { gap: Gap; onDismiss?: () => void };

export function GapNotice({ gap, onDismiss }: Props) {
  const { title, message } = useGapWording(gap);
  return (
    <Notice
      icon={gap.startsWith("location") ? "location-outline" : "heart-outline"}
      tone={bannerOf(gap) === "firm" ? "error" : "accent"}
      title={title}
      message={message}
    >
      <GapRemedy gap={gap} onDismiss={onDismiss} />
    </Notice>
  );
}
