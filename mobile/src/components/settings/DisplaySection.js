// The choice of theme, which belongs to the device and outlasts a sign-out.
import { useDispatch, useSelector } from "react-redux";

import { reportFailure } from "@/components/notices/reportFailure";
import { CardList, SectionHeader, SwitchRow } from "@/components/ui";
import { t } from "@/i18n";
import { selectSettings, updateSettings } from "@/store/settings.store";

export function DisplaySection() {
  const dispatch = useDispatch();
  const { isHighContrast } = useSelector(selectSettings);
  return (
    <>
      <SectionHeader title={t("settings.display")} />
      <CardList>
        <SwitchRow
          icon="moon"
          accent="slate"
          title={t("settings.highContrast")}
          subtitle={t("settings.highContrastHint")}
          value={isHighContrast}
          onChange={(value) => reportFailure(dispatch(updateSettings({ isHighContrast: value })))}
        />
      </CardList>
    </>
  );
}
