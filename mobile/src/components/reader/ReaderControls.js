// The reader's buttons. A wide window has them all in the header; a narrow one has a toolbar too.
import { useRouter } from "expo-router";
import { useWindowDimensions } from "react-native";
import { useDispatch } from "react-redux";

import { reportFailure } from "@/components/notices/reportFailure";
import { PageIndicator } from "@/components/reader/PageIndicator";
import { ReaderBar } from "@/components/reader/ReaderBar";
import { useReader } from "@/components/reader/ReaderContext";
import { IconButton } from "@/components/ui";
import { t } from "@/i18n";
import { updateSettings } from "@/store/settings.store";
import { useTheme } from "@/theme";

const FULL_INDICATOR_WINDOW_WIDTH = 360;

const PANELS = {
  contents: { side: "left", icon: "list" },
  tabs: { side: "left", icon: "bookmarks-outline" },
  changes: { side: "left", icon: "git-compare-outline" },
  notes: { side: "right", icon: "document-text-outline" },
};

function PanelButton({ name, panels }) {
  const { side, icon } = PANELS[name];
  return (
    <IconButton
      icon={icon}
      label={t(`reader.${name}.title`)}
      isSelected={panels[side] === name}
      onPress={() => panels.togglePanel(side, name)}
    />
  );
}

function DisplayButtons({ display }) {
  const dispatch = useDispatch();
  const { isHighContrast } = useTheme();
  return (
    <>
      <IconButton
        icon="options-outline"
        label={t(isHighContrast ? "reader.display.zoomAndBrightness" : "reader.display.zoom")}
        isSelected={display.isBarOpen}
        onPress={display.toggleBar}
      />
      <IconButton
        icon={isHighContrast ? "moon" : "moon-outline"}
        role="switch"
        aria-checked={isHighContrast}
        label={t("reader.display.highContrast")}
        onPress={() => reportFailure(dispatch(updateSettings({ isHighContrast: !isHighContrast })))}
      />
    </>
  );
}

export function HeaderControls({ page, panels, display, frame }) {
  const router = useRouter();
  const { document, revision } = useReader();
  const { isHighContrast } = useTheme();
  const searchParams = {
    documentId: document.id,
    revisionId: revision.id,
    paneId: frame.isSplit ? frame.paneId : undefined,
  };
  const originalColorsButton = isHighContrast && (
    <IconButton
      icon="color-palette-outline"
      label={t("reader.display.originalColors")}
      isSelected={display.hasOriginalColors}
      onPress={display.toggleOriginalColors}
    />
  );
  if (frame.isFullscreen) {
    return (
      <>
        <PageIndicator page={page} isLabelOnly={!panels.isDocked} />
        {originalColorsButton}
      </>
    );
  }
  return (
    <>
      {!panels.hasToolbar && (
        <>
          <PageIndicator page={page} />
          <PanelButton name={panels.left ?? "contents"} panels={panels} />
          <PanelButton name="notes" panels={panels} />
          <DisplayButtons display={display} />
        </>
      )}
      {originalColorsButton}
      <IconButton
        icon="search"
        label={t("reader.search")}
        onPress={() => router.push({ pathname: "/search", params: searchParams })}
      />
      {frame.onSplit && (
        <IconButton icon="copy-outline" label={t("reader.split.open")} onPress={frame.onSplit} />
      )}
    </>
  );
}

export function ReaderToolbar({ page, panels, display }) {
  const { width } = useWindowDimensions();
  return (
    <ReaderBar>
      <PanelButton name="contents" panels={panels} />
      <PanelButton name="tabs" panels={panels} />
      <PageIndicator page={page} isLabelOnly={width < FULL_INDICATOR_WINDOW_WIDTH} />
      <PanelButton name="notes" panels={panels} />
      <DisplayButtons display={display} />
    </ReaderBar>
  );
}
