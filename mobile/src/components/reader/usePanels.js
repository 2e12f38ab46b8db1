// Which panels are open beside the pages, and whether there is room to dock them.
import { useState } from "react";
import { useWindowDimensions } from "react-native";

// From this width, a tablet fits every control in the header and both sidebars beside a page.
const WIDE_TABLET_WIDTH = 1000;
// A phone in landscape has no rail and no split view, and needs the toolbar's height.
const WIDE_PHONE_WIDTH = 740;

export function usePanels({ isTablet, isSplit, isFullscreen }) {
  const { width } = useWindowDimensions();
  const isDocked = isTablet && !isSplit;
  const isWide = isDocked && width >= WIDE_TABLET_WIDTH;
  const hasToolbar = isTablet ? !isWide : width < WIDE_PHONE_WIDTH;
  // Sidebars keep their state through fullscreen and split view, and never turn into open drawers.
  const [chosenSidebars, setSidebars] = useState(null);
  const sidebars = chosenSidebars ?? (isWide ? { left: "contents" } : {});
  const [drawers, setDrawers] = useState({});
  const [panels, setPanels] = isDocked ? [sidebars, setSidebars] : [drawers, setDrawers];
  // A tab, or { page } for a new one.
  const [editedTab, setEditedTab] = useState(null);

  // A narrow window fits one panel. After a rotation, it is the one that can have an open editor.
  const isEditingTab = panels.left === "tabs" && editedTab !== null;
  const narrowSide = panels.right && !isEditingTab ? "right" : "left";
  const isShown = (side) => !isFullscreen && (isWide || side === narrowSide);
  const left = isShown("left") ? panels.left : null;
  const right = isShown("right") ? panels.right : null;

  function showPanel(side, name) {
    setPanels({ ...(isWide && panels), [side]: name });
  }

  return {
    isDocked,
    hasToolbar,
    hasOpenDrawer: !isDocked && Boolean(left || right),
    left,
    right,
    editedTab,
    setEditedTab,
    showPanel,
    togglePanel: (side, name) => showPanel(side, { left, right }[side] === name ? null : name),
    closeDrawers: () => setDrawers({}),
  };
}
