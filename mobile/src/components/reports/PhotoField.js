// A draft's photos, and the two ways to add one.
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";

import { reportFailure } from "@/components/notices/reportFailure";
import { PhotoGrid } from "@/components/reports/PhotoGrid";
import { Button, Columns, Field } from "@/components/ui";
import { t } from "@/i18n";
import { openCameraSettings, useRemovePhotoMutation } from "@/store/reports.store";
import { joinDetails } from "@/utils/format";
import { MAX_PHOTO_COUNT } from "@/utils/reports/content";

const SOURCES = [
  { source: "camera", icon: "camera-outline", labelKey: "reports.photos.take" },
  { source: "library", icon: "images-outline", labelKey: "reports.photos.choose" },
];

function describeError({ code }) {
  return t(`reports.photos.errors.${code}`, { defaultValue: t("reports.photos.errors.other") });
}

export function PhotoField({ reportId, photos, request, onAdd }) {
  const dispatch = useDispatch();
  const { error, isLoading, originalArgs } = request;
  const [removePhoto] = useRemovePhotoMutation();
  const count = t("reports.photos.count", { count: photos.length, limit: MAX_PHOTO_COUNT });

  return (
    <View>
      <Field
        label={joinDetails(t("reports.photos.title"), count)}
        error={error && describeError(error)}
      >
        <PhotoGrid
          photos={photos}
          onRemove={(key) => reportFailure(removePhoto({ reportId, key }))}
        />
        {photos.length < MAX_PHOTO_COUNT && (
          <Columns minWidth={160}>
            {SOURCES.map(({ source, icon, labelKey }) => (
              <Button
                key={source}
                variant="secondary"
                isCompact
                icon={icon}
                label={t(labelKey)}
                disabled={isLoading && originalArgs.source !== source}
                isLoading={isLoading && originalArgs.source === source}
                onPress={() => onAdd(source)}
              />
            ))}
          </Columns>
        )}
      </Field>
      {error?.code === "permission_denied" && (
        <Button
          variant="link"
          style={styles.settingsButton}
          icon="settings-outline"
          label={t("reports.photos.openSettings")}
          onPress={() => reportFailure(dispatch(openCameraSettings()), t("common.linkFailed"))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  settingsButton: { alignSelf: "flex-start" },
});
