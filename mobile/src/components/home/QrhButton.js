// Opens the QRH. A crew member with several, one a fleet, is asked which: a guess could be unsafe.
import { useRouter } from "expo-router";
import { useState } from "react";

import { describeDocument } from "@/components/library/describeRevision";
import { DocumentCover } from "@/components/library/DocumentCover";
import { BottomSheet, Button, CardList, Row } from "@/components/ui";
import { t } from "@/i18n";

export function QrhButton({ handbooks, style }) {
  const router = useRouter();
  const [isChoosing, setIsChoosing] = useState(false);

  function openHandbook(handbook) {
    setIsChoosing(false);
    router.push(`/reader/${handbook.id}`);
  }

  return (
    <>
      <Button
        icon="flash"
        label={t("home.qrh")}
        maxFontSizeMultiplier={1.5}
        onPress={() => (handbooks.length === 1 ? openHandbook(handbooks[0]) : setIsChoosing(true))}
        style={style}
      />
      <BottomSheet
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t("home.chooseQrh")}
      >
        <CardList>
          {handbooks.map((handbook) => (
            <Row
              key={handbook.id}
              leading={<DocumentCover document={handbook} />}
              title={handbook.title}
              subtitle={describeDocument(handbook)}
              onPress={() => openHandbook(handbook)}
            />
          ))}
        </CardList>
      </BottomSheet>
    </>
  );
}
