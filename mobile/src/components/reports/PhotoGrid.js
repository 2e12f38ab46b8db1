// A report's photos as thumbnails that open in a sheet. With `onRemove`, each can be removed.
import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { reportFailure } from "@/components/notices/reportFailure";
import { BottomSheet, Icon, Text, Touchable } from "@/components/ui";
import { useDimmedStyle } from "@/hooks/useDimmedStyle";
import { t } from "@/i18n";
import { useRequestPhotoDownloadMutation } from "@/store/reports.store";
import { selectIsWifiRequired } from "@/store/sync.store";
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from "@/theme";

const THUMBNAIL_SIZE = 100;

// expo-image's disk cache would keep a copy after the report or the account is deleted.
function Photo({ uri, style, ...props }) {
  const dimmedStyle = useDimmedStyle();
  return (
    <Image
      source={{ uri }}
      style={[style, dimmedStyle]}
      accessibilityLabel=""
      cachePolicy="memory"
      {...props}
    />
  );
}

function Thumbnail({ photo, number, onOpen, onRemove }) {
  const { colors, accents } = useTheme();
  const [requestDownload, { isUninitialized }] = useRequestPhotoDownloadMutation();
  const isDeferred = useSelector(selectIsWifiRequired) && !photo.uri && isUninitialized;
  const frame = { backgroundColor: colors.surfaceMuted, borderColor: colors.border };
  return (
    <View style={styles.item}>
      <Touchable
        aria-label={t("reports.photos.open", { number })}
        disabled={!photo.uri && !isDeferred}
        onPress={isDeferred ? () => reportFailure(requestDownload(photo.key)) : onOpen}
        style={[styles.thumbnail, frame]}
      >
        {photo.uri ? (
          <Photo uri={photo.uri} style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name="cloud-download-outline" size={24} />
        )}
      </Touchable>
      {!photo.uri && (
        <Text variant="secondary">
          {t(isDeferred ? "reports.photos.waitingForWifi" : "reports.photos.notDownloaded")}
        </Text>
      )}
      {photo.hasUploadFailed && (
        <Text variant="label" accent="amber" maxFontSizeMultiplier={1.5}>
          {t("reports.photos.notUploaded")}
        </Text>
      )}
      {onRemove && (
        <Touchable
          aria-label={t("reports.photos.remove", { number })}
          onPress={() => onRemove(photo.key)}
          style={styles.removeButton}
        >
          <View style={[styles.removeIcon, { backgroundColor: accents.slate.solid }]}>
            <Icon name="close" size={16} color="onSolid" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

export function PhotoGrid({ photos, onRemove }) {
  const [openKey, setOpenKey] = useState(null);
  if (photos.length === 0) return null;
  const openIndex = photos.findIndex(({ key }) => key === openKey);
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <Thumbnail
          key={photo.key}
          photo={photo}
          number={index + 1}
          onOpen={() => setOpenKey(photo.key)}
          onRemove={onRemove}
        />
      ))}
      {openIndex >= 0 && (
        <BottomSheet
          isVisible
          isScrollable={false}
          title={t("reports.photos.open", { number: openIndex + 1 })}
          onClose={() => setOpenKey(null)}
        >
          <Photo uri={photos[openIndex].uri} contentFit="contain" style={styles.fullPhoto} />
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginBottom: spacing.xs },
  item: { width: THUMBNAIL_SIZE, gap: spacing.xs },
  thumbnail: {
    height: THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radii.input,
    overflow: "hidden",
  },
  removeButton: {
    position: "absolute",
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "flex-end",
    padding: spacing.xs,
  },
  removeIcon: { padding: spacing.xs, borderRadius: radii.pill },
  fullPhoto: { flex: 1, marginBottom: spacing.lg },
});
