// The left panel: the ways to move around the manual.
import { useAnnotations } from "@/components/reader/AnnotationContext";
import { ChangesPanel } from "@/components/reader/ChangesPanel";
import { ContentsPanel } from "@/components/reader/ContentsPanel";
import { useReader } from "@/components/reader/ReaderContext";
import { SidePanel } from "@/components/reader/SidePanel";
import { TabManager } from "@/components/reader/TabManager";
import { SegmentedControl } from "@/components/ui";
import { t } from "@/i18n";

const CONTENT_BY_PANEL = { contents: ContentsPanel, tabs: TabManager, changes: ChangesPanel };

export function NavigationPanel({ panels, currentPage, changes }) {
  const { showLocation } = useReader();
  const { undoBar } = useAnnotations();
  const Content = CONTENT_BY_PANEL[panels.left];

  function navigateTo(location) {
    showLocation(location);
    panels.closeDrawers();
  }

  const header = (
    <SegmentedControl
      label={t("reader.panels")}
      options={Object.keys(CONTENT_BY_PANEL).map((value) => ({
        value,
        label: t(`reader.${value}.title`),
      }))}
      value={panels.left}
      onChange={(name) => panels.showPanel("left", name)}
    />
  );
  return (
    <SidePanel side="left" isDocked={panels.isDocked} header={header} onClose={panels.closeDrawers}>
      <Content
        panels={panels}
        currentPage={currentPage}
        changes={changes}
        onNavigate={navigateTo}
        onLeave={panels.closeDrawers}
      />
      {panels.hasOpenDrawer && undoBar}
    </SidePanel>
  );
}
