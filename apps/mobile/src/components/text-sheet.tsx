import { View } from "react-native";

import { Label } from "./label";
import { Sheet } from "./sheet";

type Props = { title: string; paragraphs: readonly string[]; onClose: () => void };

export function TextSheet({ title, paragraphs, onClose }: Props) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View className="gap-3">
        {paragraphs.map((paragraph, order) => (
          <Label key={order}>{paragraph}</Label>
        ))}
      </View>
    </Sheet>
  );
}
