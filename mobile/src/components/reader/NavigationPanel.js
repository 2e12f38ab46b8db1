// The left panel: the ways to move around the manual.
import { ContentsPanel } from "@/components/reader/ContentsPanel";
import { useReader } from "@/components/reader/ReaderContext";
import { SidePanel } from "@/components/reader/SidePanel";
import { SectionHeader } from "@/components/ui";
import { t } from "@/i18n";

export function NavigationPanel({ panels, currentPage }) {
  const { showLocation } = useReader();

  function navigateTo(location) {
    showLocation(location);
    panels.closeDrawers();
  }

  return (
    <SidePanel
      side="left"
      isDocked={panels.isDocked}
      header={<SectionHeader title={t("reader.contents.title")} />}
      onClose={panels.closeDrawers}
    >
      <ContentsPanel currentPage={currentPage} onNavigate={navigateTo} />
    </SidePanel>
  );
}
