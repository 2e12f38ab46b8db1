// An uploaded video plays from the device. A linked one plays in the company's own web player.
import { useIsFocused } from "expo-router";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { MediaFrame, MediaNotice } from "@/components/training/MediaFrame";
import { StoredMedia } from "@/components/training/StoredMedia";
import { Badge, BadgeGroup, Button, Text } from "@/components/ui";
import { useDeviceViews } from "@/hooks/useDeviceViews";
import { useDimmedStyle } from "@/hooks/useDimmedStyle";
import { t } from "@/i18n";
import { selectSyncStatus } from "@/store/sync.store";

const FULLSCREEN_OPTIONS = { enable: true };

function StoredVideo({ uri, label, onError }) {
  const dimmedStyle = useDimmedStyle();
  const player = useVideoPlayer(uri, (createdPlayer) => {
    createdPlayer.keepScreenOnWhilePlaying = true;
  });
  const checkStatus = useEffectEvent(({ status }) => {
    if (status === "error") onError();
  });
  useEffect(() => {
    const subscription = player.addListener("statusChange", (event) => checkStatus(event));
    // The player starts to load during the render, so it can fail before it has a listener.
    checkStatus(player);
    return () => subscription.remove();
  }, [player]);
  return (
    <VideoView
      testID="slide-video"
      accessibilityLabel={label}
      player={player}
      contentFit="contain"
      nativeControls
      playsInline
      fullscreenOptions={FULLSCREEN_OPTIONS}
      // Android's default surface ignores opacity and the frame's rounded corners.
      surfaceType="textureView"
      style={[styles.video, dimmedStyle]}
    />
  );
}

function LinkedVideo({ url, label, onShownChange }) {
  const { WebPlayer } = useDeviceViews();
  const dimmedStyle = useDimmedStyle();
  const { isOnline } = useSelector(selectSyncStatus);
  const [hasLoaded, setHasLoaded] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const reportShown = useEffectEvent(onShownChange);
  // A web view reports a load for its error page too, before or after the error.
  useEffect(() => {
    if (hasLoaded || hasFailed) reportShown(!hasFailed);
  }, [hasLoaded, hasFailed]);

  function retryLoad() {
    setHasLoaded(false);
    setHasFailed(false);
  }

  if (!isOnline) {
    return (
      <MediaNotice icon="cloud-offline-outline" title={t("training.media.offline")}>
        <Text variant="secondary" align="center">
          {t("training.media.offlineHint")}
        </Text>
      </MediaNotice>
    );
  }
  if (hasFailed) {
    return (
      <MediaNotice icon="alert-circle-outline" title={t("training.media.unreachable")}>
        <Button variant="link" label={t("common.retry")} onPress={retryLoad} />
      </MediaNotice>
    );
  }
  return (
    <>
      <MediaFrame>
        <View style={[styles.video, dimmedStyle]}>
          <WebPlayer
            url={url}
            label={label}
            onLoad={() => setHasLoaded(true)}
            onError={() => setHasFailed(true)}
          />
        </View>
      </MediaFrame>
      <BadgeGroup>
        <Badge icon="globe-outline" label={t("training.media.streamed")} />
      </BadgeGroup>
    </>
  );
}

export function VideoSlide({ course, content: { media, url, caption }, onVideoShownChange }) {
  const label = caption || t("training.media.video");
  // A screen that another one covers stays mounted, and its sound would go on.
  if (!useIsFocused()) return <MediaFrame size={media ?? undefined} />;
  return (
    <>
      {media ? (
        <StoredMedia course={course} media={media}>
          {(source) => <StoredVideo label={label} {...source} />}
        </StoredMedia>
      ) : (
        <LinkedVideo url={url} label={label} onShownChange={onVideoShownChange} />
      )}
      {caption ? <Text color="textSecondary">{caption}</Text> : null}
    </>
  );
}

const styles = StyleSheet.create({
  video: { width: "100%", height: "100%" },
});
