// A bulletin's checklist. The acknowledgement records the ticks, so it also locks them.
import * as Haptics from "expo-haptics";
import { StyleSheet, View } from "react-native";

import { reportFailure } from "@/components/notices/reportFailure";
import { CardList, Icon, Row, SectionHeader, Text } from "@/components/ui";
import { t } from "@/i18n";
import { useSetChecklistItemMutation } from "@/store/bulletins.store";
import { useTheme } from "@/theme";

export function countUncheckedRequiredItems({ checklist, checkedItemIds }) {
  return checklist.filter((item) => item.required && !checkedItemIds.includes(item.id)).length;
}

function Checkbox({ isChecked, isLocked }) {
  const { colors } = useTheme();
  const color = isChecked && !isLocked ? colors.primary : colors.textTertiary;
  return (
    <View style={[styles.box, { borderColor: color }, isChecked && { backgroundColor: color }]}>
      {isChecked && <Icon name="checkmark-sharp" size={17} color="onPrimary" />}
    </View>
  );
}

export function Checklist({ bulletin }) {
  const [setChecklistItem] = useSetChecklistItemMutation();
  const isLocked = Boolean(bulletin.acknowledgement);
  const requiredCount = bulletin.checklist.filter((item) => item.required).length;
  const checkedCount = requiredCount - countUncheckedRequiredItems(bulletin);

  function setItem(itemId, isChecked) {
    Haptics.selectionAsync();
    reportFailure(setChecklistItem({ bulletinId: bulletin.id, itemId, isChecked }));
  }

  return (
    <>
      <SectionHeader
        title={t("bulletins.checklist")}
        detail={
          requiredCount > 0 && t("bulletins.requiredProgress", { checkedCount, requiredCount })
        }
      />
      <CardList>
        {bulletin.checklist.map((item) => {
          const isChecked = bulletin.checkedItemIds.includes(item.id);
          return (
            <Row
              key={item.id}
              role="checkbox"
              aria-checked={isChecked}
              disabled={isLocked}
              leading={<Checkbox isChecked={isChecked} isLocked={isLocked} />}
              trailing={null}
              onPress={() => setItem(item.id, !isChecked)}
            >
              <Text>{item.text}</Text>
              <Text variant="secondary">
                {t(item.required ? "bulletins.required" : "bulletins.optional")}
              </Text>
            </Row>
          );
        })}
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: 7,
  },
});
