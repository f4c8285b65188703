import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/src/components/button";
import { Field } from "@/src/components/field";
import { Label } from "@/src/components/label";
import { Row } from "@/src/components/row";
import { Sheet } from "@/src/components/sheet";
import { type City, cityNameRule, MAX_CITY_NAME_LENGTH } from "@/src/features/cities/domain/city";
import { useMergeCities, useRenameCity } from "@/src/features/cities/hooks/use-cities";
import { ask, type Question } from "@/src/lib/ask";

type Props = { city: City; others: readonly City[]; onClose: () => void };

export function CityEditor({ city, others, onClose }: Props) {
  const { t } = useTranslation(["wall", "common"]);
  const [typed, setTyped] = useState(city.name);
  const rename = useRenameCity();
  const merge = useMergeCities();
  const name = cityNameRule.safeParse(typed).data;

  const confirm = async (question: Omit<Question, "answers">, yes: string, no: string) =>
    (await ask({
      ...question,
      answers: [
        { id: "yes", label: yes },
        { id: "no", label: no },
      ],
    })) === "yes";
  const save = () => {
    if (name) rename.mutate({ id: city.id, name }, { onSuccess: onClose });
  };
  const leave = async () => {
    onClose();
    if (!name || name === city.name) return;
    const title = t("cities.unsaved", { name: city.name, newName: name });
    if (await confirm({ title }, t("cities.save"), t("cities.discard")))
      rename.mutate({ id: city.id, name });
  };
  const mergeInto = async (into: City) => {
    const names = { from: city.name, into: into.name };
    const question = {
      title: t("cities.mergeQuestion", names),
      message: t("cities.mergeWarning", names),
    };
    if (await confirm(question, t("cities.merge"), t("common:cancel")))
      merge.mutate({ fromId: city.id, intoId: into.id }, { onSuccess: onClose });
  };

  return (
    <Sheet title={t("cities.edit", city)} onClose={leave}>
      <View className="gap-3">
        <Field
          inSheet
          label={t("cities.name")}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={save}
          maxLength={MAX_CITY_NAME_LENGTH}
          autoCapitalize="words"
          error={name ? undefined : t("cities.nameMissing")}
        />
        <Button label={t("cities.save")} onPress={save} busy={rename.isPending} disabled={!name} />
        {others.length > 0 && (
          <View className="mt-2">
            <Label role="heading" size="caption" tone="muted">
              {t("cities.mergeInto")}
            </Label>
            {others.map((other) => (
              <Row
                key={other.id}
                icon="git-merge-outline"
                title={other.name}
                detail={other.region ?? undefined}
                onPress={() => mergeInto(other)}
              />
            ))}
          </View>
        )}
      </View>
    </Sheet>
  );
}
