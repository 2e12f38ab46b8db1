// A gallery's pictures on the whole screen. Pinch, double tap and swipe each have a button too.
import { useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { fitContainer, ResumableZoom } from "react-native-zoom-toolkit";

import { LessonImage } from "@/components/training/LessonImage";
import { Footer, Header, IconButton, Screen, Text } from "@/components/ui";
import { Overlay } from "@/components/ui/Overlay";
import { useWindowInsets } from "@/components/ui/WithoutInsets";
import { t } from "@/i18n";
import { useTheme } from "@/theme";

const MAX_SCALE = 6;
const ZOOM_STEP = 1.6;
const STEP_BY_SWIPE_DIRECTION = { left: 1, right: -1 };

function ZoomablePicture({ picture: { media, uri, caption }, zoomRef, onSwipe }) {
  const { colors } = useTheme();
  const [viewport, setViewport] = useState(null);

  // ResumableZoom calls this on the UI thread, where calling a function that is no worklet throws.
  function forwardSwipe(direction) {
    "worklet";
    scheduleOnRN(onSwipe, direction);
  }

  return (
    <View
      testID="image-viewport"
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      style={[styles.viewport, { backgroundColor: colors.readerCanvas }]}
    >
      {viewport && uri && (
        <ResumableZoom
          // A rotation starts again from the whole picture.
          key={`${uri} ${viewport.width}`}
          ref={zoomRef}
          maxScale={MAX_SCALE}
          extendGestures
          onSwipe={forwardSwipe}
        >
          <LessonImage
            testID="zoomed-image"
            uri={uri}
            accessibilityLabel={caption}
            // Decoded at its view size, the picture would blur when it is scaled.
            allowDownscaling={false}
            style={fitContainer(media.width / media.height, viewport)}
          />
        </ResumableZoom>
      )}
    </View>
  );
}

/** `pictures` is [{ media, caption, uri }]. */
export function ImageViewer({ pictures, index, onChange, onClose }) {
  const windowInsets = useWindowInsets();
  const zoomRef = useRef(null);
  const count = pictures.length;
  const title = t(`training.media.${count > 1 ? "position" : "viewer"}`, {
    number: index + 1,
    count,
  });

  function multiplyScale(factor) {
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);
  }

  function followSwipe(direction) {
    const nextIndex = index + (STEP_BY_SWIPE_DIRECTION[direction] ?? 0);
    if (pictures[nextIndex]) onChange(nextIndex);
  }

  const renderStepButton = (name, icon, nextIndex) =>
    count > 1 && (
      <IconButton
        icon={icon}
        label={t(`training.media.${name}`)}
        disabled={!pictures[nextIndex]}
        onPress={() => onChange(nextIndex)}
      />
    );

  return (
    <Overlay isVisible label={title} onClose={onClose}>
      <SafeAreaInsetsContext value={windowInsets}>
        <Screen style={styles.screen}>
          <Header title={title} onClose={onClose}>
            <IconButton
              icon="remove-circle-outline"
              label={t("training.media.zoomOut")}
              onPress={() => multiplyScale(1 / ZOOM_STEP)}
            />
            <IconButton
              icon="add-circle-outline"
              label={t("training.media.zoomIn")}
              onPress={() => multiplyScale(ZOOM_STEP)}
            />
          </Header>
          <ZoomablePicture picture={pictures[index]} zoomRef={zoomRef} onSwipe={followSwipe} />
          <Footer>
            <View style={styles.controls}>
              {renderStepButton("previous", "chevron-back", index - 1)}
              <ScrollView style={styles.caption}>
                <Text
                  variant="compact"
                  align="center"
                  aria-live="polite"
                  maxFontSizeMultiplier={1.4}
                >
                  {pictures[index].caption}
                </Text>
              </ScrollView>
              {renderStepButton("next", "chevron-forward", index + 1)}
            </View>
          </Footer>
        </Screen>
      </SafeAreaInsetsContext>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  screen: { alignSelf: "stretch" },
  viewport: { flex: 1, overflow: "hidden" },
  controls: { flexDirection: "row", alignItems: "center" },
  caption: { flex: 1, maxHeight: 132 },
});
