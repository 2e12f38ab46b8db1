// Who is signed in on this device.
import { useSelector } from "react-redux";

import { Avatar } from "@/components/account/Avatar";
import { CardList, Row } from "@/components/ui";
import { t } from "@/i18n";
import { selectAccount } from "@/store/account.store";
import { joinDetails } from "@/utils/format";

export function AccountSection() {
  const { user, organization } = useSelector(selectAccount);
  return (
    <CardList>
      <Row
        leading={<Avatar size={48} />}
        title={user.name}
        subtitle={joinDetails(
          t(`account.crewRoles.${user.crewRole}`),
          organization.name,
          user.username,
        )}
      />
    </CardList>
  );
}
