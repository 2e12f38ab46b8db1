// The bars below the pages. A selection or a move takes the toolbar's position while it lasts.
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnotations } from "@/components/reader/AnnotationContext";
import { ChangeStepBar } from "@/components/reader/ChangeStepBar";
import { DisplayBar } from "@/components/reader/DisplayBar";
import { LinkReturnBar } from "@/components/reader/LinkReturnBar";
import { MatchBar } from "@/components/reader/MatchBar";
import { MoveBar } from "@/components/reader/MoveBar";
import { ReaderToolbar } from "@/components/reader/ReaderControls";
import { SelectionBar } from "@/components/reader/SelectionBar";

export function ReaderFooter({
  position,
  panels,
  display,
  history,
  search,
  changes,
  isFullscreen,
  onZoom,
  onPan,
}) {
  const insets = useSafeAreaInsets();
  const { annotations, tabs, moveId, selection, undoBar } = useAnnotations();
  const movedItem = [...annotations, ...tabs].find(({ id }) => id === moveId);
  const hasSelectionBar = selection !== null && !movedItem;
  const hasToolbar = panels.hasToolbar && !isFullscreen && !hasSelectionBar;
  return (
    <View style={{ paddingBottom: insets.bottom }}>
      {!panels.hasOpenDrawer && undoBar}
      {history.originPage && <LinkReturnBar history={history} />}
      {search && <MatchBar search={search} />}
      {changes.current && <ChangeStepBar changes={changes} />}
      {display.isBarOpen && !isFullscreen && (
        <DisplayBar {...position} onZoom={onZoom} onPan={onPan} />
      )}
      {movedItem && <MoveBar item={movedItem} currentPage={position.page} />}
      {hasSelectionBar && <SelectionBar />}
      {hasToolbar && <ReaderToolbar page={position.page} panels={panels} display={display} />}
    </View>
  );
}
