// The greeting, with the time in UTC. On a tablet the avatar is in the rail.
import { useWindowDimensions } from "react-native";
import { useSelector } from "react-redux";

import { SettingsButton } from "@/components/account/Avatar";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { Header } from "@/components/ui";
import { useIsTablet } from "@/hooks/useIsTablet";
import { useNow } from "@/hooks/useNow";
import { t } from "@/i18n";
import { selectAccount } from "@/store/account.store";
import { formatTime, joinDetails } from "@/utils/format";
import { getFirstName } from "@/utils/names";

const FULL_HEADER_MIN_WIDTH = 390;
const GREETING_MIN_WIDTH = 360;

function getDayPeriod(localHour) {
  if (localHour >= 4 && localHour < 12) return "morning";
  return localHour >= 12 && localHour < 18 ? "afternoon" : "evening";
}

/** Returns the longest title that fits on one line beside the sync badge and the avatar. */
function getTitle(textWidth, now, userName) {
  if (textWidth < GREETING_MIN_WIDTH) return t("home.title");
  const greeting = t(`home.greetings.${getDayPeriod(now.getHours())}`);
  if (textWidth < FULL_HEADER_MIN_WIDTH) return greeting;
  return t("home.greetingWithName", { greeting, name: getFirstName(userName) });
}

export function HomeHeader() {
  const { user, organization } = useSelector(selectAccount);
  const { width, fontScale } = useWindowDimensions();
  const textWidth = width / fontScale;
  const now = useNow();
  const isTablet = useIsTablet();
  return (
    <Header
      title={getTitle(textWidth, now, user.name)}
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
