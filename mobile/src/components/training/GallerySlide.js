// One picture or several, with thumbnails. A tap opens the picture in the zoomable viewer.
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ImageViewer } from "@/components/training/ImageViewer";
import { LessonImage } from "@/components/training/LessonImage";
import { StoredMedia } from "@/components/training/StoredMedia";
import { Icon, IconSquare, Text, Touchable } from "@/components/ui";
import { t } from "@/i18n";
import { useGetMediaUrisQuery } from "@/store/training.store";
import { radii, spacing, useTheme } from "@/theme";

/** Shows an icon in place of a picture that is missing or cannot be decoded. */
function ThumbnailImage({ uri }) {
  const [hasFailed, setHasFailed] = useState(false);
  if (!uri || hasFailed) return <Icon name="image-outline" style={styles.placeholder} />;
  return (
    <LessonImage
      testID="thumbnail-image"
      uri={uri}
      contentFit="cover"
      onError={() => setHasFailed(true)}
      style={styles.fill}
    />
  );
}

function Thumbnails({ pictures, selectedIndex, onSelect }) {
  const { colors, accents } = useTheme();
  return (
    <View role="tablist" style={styles.thumbnails}>
      {pictures.map(({ uri }, index) => (
        <Touchable
          key={index}
          role="tab"
          aria-label={t("training.media.position", { number: index + 1, count: pictures.length })}
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[
            styles.thumbnail,
            {
              backgroundColor: colors.readerCanvas,
              borderColor: index === selectedIndex ? accents.violet.edge : colors.border,
            },
          ]}
        >
          <ThumbnailImage key={uri} uri={uri} />
        </Touchable>
      ))}
    </View>
  );
}

/** `images` is [{ media, caption }]. */
export function GallerySlide({ course, images }) {
  const { currentData: uriBySha256 = {} } = useGetMediaUrisQuery(course.id);
  const [index, setIndex] = useState(0);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const pictures = images.map((image) => ({ ...image, uri: uriBySha256[image.media.sha256] }));
  const { media, caption } = pictures[index];
  return (
    <>
      <StoredMedia key={index} course={course} media={media}>
        {({ uri, onError }) => (
          <Touchable
            aria-label={t("training.media.enlarge", { caption })}
            onPress={() => setIsViewerOpen(true)}
            style={styles.fill}
          >
            <LessonImage testID="slide-image" uri={uri} onError={onError} style={styles.fill} />
            <View style={styles.enlargeIcon}>
              <IconSquare icon="expand" accent="slate" size={28} />
            </View>
          </Touchable>
        )}
      </StoredMedia>
      {pictures.length > 1 && (
        <Thumbnails pictures={pictures} selectedIndex={index} onSelect={setIndex} />
      )}
      <Text color="textSecondary" aria-live="polite">
        {caption}
      </Text>
      {isViewerOpen && (
        <ImageViewer
          pictures={pictures}
          index={index}
          onChange={setIndex}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  placeholder: { alignSelf: "center" },
  enlargeIcon: { position: "absolute", top: spacing.sm, right: spacing.sm, opacity: 0.85 },
  thumbnails: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.sm },
  thumbnail: {
    width: 76,
    height: 54,
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: 2,
    borderRadius: radii.input,
  },
});
