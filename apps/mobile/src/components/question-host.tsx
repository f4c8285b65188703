import { Modal, ScrollView, View } from "react-native";

import { openQuestion } from "@/src/lib/ask";
import { useSignal } from "@/src/lib/use-signal";

import { Button } from "./button";
import { Label } from "./label";
import { ThemeScope, useTheme } from "./theme/theme-scope";

/** Shows what `ask` asks. */
export function QuestionHost() {
  const question = useSignal(openQuestion);
  const theme = useTheme();
  if (!question) return null;

  const { title, message, answers, settle } = question;
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={() => settle(null)}>
      <ThemeScope theme={theme}>
        <ScrollView
          className="bg-scrim"
          contentContainerClassName="grow items-center justify-center p-6"
        >
          <View className="w-full max-w-[360px] gap-2 rounded-3xl bg-page p-5">
            <Label role="heading" size="heading">
              {title}
            </Label>
            {message && <Label tone="muted">{message}</Label>}
            <View className="mt-2 gap-2">
              {answers.map(({ id, label, destructive }, order) => (
                <Button
                  key={id}
                  label={label}
                  look={destructive ? "danger" : order === 0 ? "primary" : "secondary"}
                  onPress={() => settle(id)}
                />
              ))}
            </View>
          </View>
        </ScrollView>
      </ThemeScope>
    </Modal>
  );
}
