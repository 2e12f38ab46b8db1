// Who can see the name on a confidential report, and who has. Without `reveals` it is the form's
// notice, before anything is submitted.
import { useState } from "react";

import { BottomSheet, CardList, Row, StatusCard, Text } from "@/components/ui";
import { t } from "@/i18n";
import { formatDateTime } from "@/utils/format";

const ICON_BY_FACT = {
  hidden: "eye-off",
  custodian: "key",
  details: "document-text",
  notAnonymous: "server",
};

function getState(reveals) {
  if (!reveals) return "form";
  return reveals.length > 0 ? "revealed" : "hidden";
}

export function ConfidentialNotice({ reveals }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const state = getState(reveals);
  const isRevealed = state === "revealed";
  return (
    <>
      <StatusCard
        accent={isRevealed ? "amber" : "teal"}
        icon={isRevealed ? "eye" : "lock-closed"}
        title={t(`reports.confidential.${state}Title`)}
        subtitle={t(`reports.confidential.${state}Hint`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t("reports.confidential.sheetTitle")}
      >
        {isRevealed && (
          <CardList>
            {reveals.map(({ id, revealedBy, revealedAt, reason }) => (
              <Row
                key={id}
                title={t("reports.confidential.revealedBy", { name: revealedBy })}
                subtitle={formatDateTime(revealedAt)}
                icon="eye"
                accent="amber"
              >
                <Text variant="compact">{t("reports.confidential.reason", { reason })}</Text>
              </Row>
            ))}
          </CardList>
        )}
        <CardList>
          {Object.entries(ICON_BY_FACT).map(([fact, icon]) => (
            <Row
              key={fact}
              title={t(`reports.confidential.${fact}`)}
              subtitle={t(`reports.confidential.${fact}Text`)}
              icon={icon}
              accent="teal"
            />
          ))}
        </CardList>
      </BottomSheet>
    </>
  );
}
