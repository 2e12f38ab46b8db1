// Adds a tab, or renames, recolours, reorders or deletes one.
import { Controller, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { useAnnotations } from "@/components/reader/AnnotationContext";
import { useReader } from "@/components/reader/ReaderContext";
import { TabColorPicker } from "@/components/reader/TabColorPicker";
import { BottomSheet, Button, Field, FormTextField, IconButton, Text } from "@/components/ui";
import { t } from "@/i18n";
import { useCreateTabMutation, useUpdateTabMutation } from "@/store/annotations.store";
import { spacing } from "@/theme";
import { MAX_TAB_LABEL_LENGTH, TAB_COLORS, validateTabLabel } from "@/utils/annotationRules";
import { findSectionIndex } from "@/utils/reader/outline";

function suggestLabel(outline, page) {
  const title = outline[findSectionIndex(outline, page)]?.title ?? "";
  return validateTabLabel(title) ? "" : title;
}

function OrderField({ tabs, index, onReorder }) {
  function moveTo(targetIndex) {
    const reordered = tabs.filter((tab) => tab !== tabs[index]);
    reordered.splice(targetIndex, 0, tabs[index]);
    onReorder(reordered);
  }
  return (
    <View style={styles.order}>
      <Text variant="compact" aria-live="polite" style={styles.fill}>
        {t("reader.tabs.position", { number: index + 1, total: tabs.length })}
      </Text>
      <IconButton
        icon="arrow-up"
        label={t("reader.tabs.moveUp")}
        disabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t("reader.tabs.moveDown")}
        disabled={index === tabs.length - 1}
        onPress={() => moveTo(index + 1)}
      />
    </View>
  );
}

export function TabEditor({ tab, onReorder, onClose }) {
  const { outline, pages } = useReader();
  const { scope, tabs, deleteItem } = useAnnotations();
  const [createTab] = useCreateTabMutation();
  const [updateTab] = useUpdateTabMutation();
  const { control, handleSubmit, setError, formState } = useForm({
    mode: "onChange",
    defaultValues: {
      label: tab.label ?? suggestLabel(outline, tab.page),
      color: tab.color ?? TAB_COLORS[tabs.length % TAB_COLORS.length],
    },
  });
  const index = tabs.findIndex(({ id }) => id === tab.id);

  const saveTab = handleSubmit(async (values) => {
    const { error } = await (tab.id
      ? updateTab({ id: tab.id, ...values })
      : createTab({ ...scope, page: tab.page, ...values }));
    if (error) setError("label", { message: t("common.saveFailed") });
    else onClose();
  });

  function deleteTab() {
    deleteItem(tab);
    onClose();
  }

  const title = t(tab.id ? "reader.tabs.editTitle" : "reader.tabs.addTitle", {
    label: pages[tab.page - 1].label,
  });
  return (
    <BottomSheet isVisible title={title} onClose={onClose}>
      <FormTextField
        control={control}
        name="label"
        rules={{ validate: validateTabLabel }}
        label={t("reader.tabs.label")}
        hint={t("reader.tabs.labelHint", { count: MAX_TAB_LABEL_LENGTH })}
        autoFocus={!tab.id}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={saveTab}
      />
      <Field label={t("reader.tabs.color")}>
        <Controller
          control={control}
          name="color"
          render={({ field }) => <TabColorPicker value={field.value} onChange={field.onChange} />}
        />
      </Field>
      {index >= 0 && tabs.length > 1 && (
        <OrderField tabs={tabs} index={index} onReorder={onReorder} />
      )}
      <Button
        label={t("common.save")}
        isLoading={formState.isSubmitting}
        onPress={saveTab}
        style={styles.save}
      />
      {tab.id && (
        <Button
          variant="link"
          icon="trash-outline"
          label={t("reader.tabs.delete")}
          onPress={deleteTab}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  order: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  save: { marginTop: spacing.sm },
  fill: { flex: 1 },
});
