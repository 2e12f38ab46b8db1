// The detail beside the bulletin list of a tablet. Nothing is selected at first, because showing a
// bulletin marks it as read.
import { BulletinDetail } from "@/components/bulletins/BulletinDetail";
import { EmptyState } from "@/components/ui";
import { t } from "@/i18n";
import { useListBulletinsQuery } from "@/store/bulletins.store";

export function BulletinPane({ bulletinId }) {
  const { data: bulletins } = useListBulletinsQuery();
  if (!bulletins) return null;

  const bulletin = bulletins.find(({ id }) => id === bulletinId);
  if (bulletin) return <BulletinDetail key={bulletin.id} bulletin={bulletin} isPublicationShown />;

  if (bulletins.length === 0 && !bulletinId) return null;
  const textKey = bulletinId ? "bulletins.missing" : "bulletins.select";
  return <EmptyState icon="megaphone" accent="sky" title={t(textKey)} hint={t(`${textKey}Hint`)} />;
}
