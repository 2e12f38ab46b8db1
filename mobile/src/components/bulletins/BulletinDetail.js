// A bulletin's body, checklist and acknowledgement. Showing it marks it as read.
import { useEffect } from "react";

import { AcknowledgeButton } from "@/components/acknowledgements/AcknowledgeButton";
import { AcknowledgementReceipt } from "@/components/acknowledgements/AcknowledgementReceipt";
import { Checklist, countUncheckedRequiredItems } from "@/components/bulletins/Checklist";
import { ContentBlocks } from "@/components/content/ContentBlocks";
import { HAZARD_LEVELS } from "@/components/content/hazardLevels";
import { reportFailure } from "@/components/notices/reportFailure";
import { Badge, BadgeGroup, Footer, ScreenContent, Text, WithoutInsets } from "@/components/ui";
import { t } from "@/i18n";
import { useMarkBulletinReadMutation } from "@/store/bulletins.store";
import { formatDateTime } from "@/utils/format";

export function describePublication({ publishedAt }) {
  return t("bulletins.published", { time: formatDateTime(publishedAt) });
}

function BulletinFooter({ bulletin }) {
  if (bulletin.acknowledgement) {
    return (
      <Footer>
        <AcknowledgementReceipt acknowledgement={bulletin.acknowledgement} />
      </Footer>
    );
  }
  const count = countUncheckedRequiredItems(bulletin);
  const disabledReason = count > 0 ? t("bulletins.tickMore", { count }) : undefined;
  return (
    <Footer hint={disabledReason}>
      <AcknowledgeButton
        targetType="bulletin"
        targetId={bulletin.id}
        disabledReason={disabledReason}
      />
    </Footer>
  );
}

export function BulletinDetail({ bulletin, isPublicationShown = false }) {
  const [markBulletinRead] = useMarkBulletinReadMutation();
  const { id, readAt, level, requiresAck } = bulletin;

  useEffect(() => {
    if (!readAt) reportFailure(markBulletinRead(id));
  }, [id, readAt, markBulletinRead]);

  return (
    <>
      <WithoutInsets bottom={requiresAck}>
        <ScreenContent>
          <BadgeGroup>
            <Badge label={t(`bulletins.levels.${level}`)} {...HAZARD_LEVELS[level]} />
            {isPublicationShown && <Badge label={describePublication(bulletin)} />}
          </BadgeGroup>
          <Text role="heading" variant="figure">
            {bulletin.title}
          </Text>
          <ContentBlocks blocks={bulletin.blocks} />
          {bulletin.checklist.length > 0 && <Checklist bulletin={bulletin} />}
        </ScreenContent>
      </WithoutInsets>
      {requiresAck && <BulletinFooter bulletin={bulletin} />}
    </>
  );
}
