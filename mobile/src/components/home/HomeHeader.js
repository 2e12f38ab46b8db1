// The greeting, with the time in UTC. On a tablet the avatar is in the rail.
import { useWindowDimensions } from "react-native";
import { useSelector } from "react-redux";

import { SettingsButton } from "@/components/account/Avatar";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { Header } from "@/components/ui";
import { useIsTablet } from "@/hooks/useIsTablet";
import { useNow } from "@/hooks/useNow";
import { useSyncSummary } from "@/hooks/useSyncSummary";
import { t } from "@/i18n";
import { selectAccount } from "@/store/account.store";
import { formatTime, joinDetails } from "@/utils/format";
import { getFirstName } from "@/utils/names";

const FULL_HEADER_MIN_WIDTH = 390;
const GREETING_MIN_WIDTH = 360;
// The longest greeting, the sync badge and the avatar, with their margins.
const WIDTH_WITHOUT_NAME = 335;
const EXTRA_BADGE_WIDTH_BY_STATE = { stale: 20, error: 20 };
const TITLE_CHARACTER_WIDTH = 11;

function getDayPeriod(localHour) {
  if (localHour >= 4 && localHour < 12) return "morning";
  return localHour >= 12 && localHour < 18 ? "afternoon" : "evening";
}

/** Returns the longest title that fits on one line beside the sync badge and the avatar. */
function getTitle(textWidth, now, userName) {
  if (textWidth < GREETING_MIN_WIDTH) return t("home.title");
  const greeting = t(`home.greetings.${getDayPeriod(now.getHours())}`);
  const name = getFirstName(userName);
  if (textWidth < WIDTH_WITHOUT_NAME + name.length * TITLE_CHARACTER_WIDTH) return greeting;
  return t("home.greetingWithName", { greeting, name });
}

export function HomeHeader() {
  const { user, organization } = useSelector(selectAccount);
  const { width, fontScale } = useWindowDimensions();
  const textWidth = width / fontScale;
  const extraBadgeWidth = EXTRA_BADGE_WIDTH_BY_STATE[useSyncSummary().state] ?? 0;
  const now = useNow();
  const isTablet = useIsTablet();
  return (
    <Header
      title={getTitle(textWidth - extraBadgeWidth, now, user.name)}
      subtitle={joinDetails(
        t(`account.crewRoles.${user.crewRole}`),
        textWidth >= FULL_HEADER_MIN_WIDTH && organization.name,
        formatTime(now),
      )}
    >
      <SyncBadge />
      {!isTablet && <SettingsButton />}
    </Header>
  );
}
