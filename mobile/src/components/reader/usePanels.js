// Which panels are open beside the pages, and whether there is room to dock them.
import { useState } from "react";
import { useWindowDimensions } from "react-native";

// From this window width, every control fits in the header and both sidebars fit beside a page.
const WIDE_WINDOW_WIDTH = 1000;

export function usePanels({ isTablet, isSplit, isFullscreen }) {
  const { width } = useWindowDimensions();
  const isDocked = isTablet && !isSplit;
  const isWide = isDocked && width >= WIDE_WINDOW_WIDTH;
  // Sidebars keep their state through fullscreen and split view, and never turn into open drawers.
  const [sidebars, setSidebars] = useState({ left: isWide ? "contents" : null, right: null });
  const [drawers, setDrawers] = useState({});
  const [panels, setPanels] = isDocked ? [sidebars, setSidebars] : [drawers, setDrawers];

  const left = isFullscreen || (!isWide && panels.right) ? null : panels.left;
  const right = isFullscreen ? null : panels.right;

  function showPanel(side, name) {
    setPanels({ ...(isWide && panels), [side]: name });
  }

  return {
    isDocked,
    isWide,
    hasOpenDrawer: !isDocked && Boolean(left || right),
    left,
    right,
    showPanel,
    togglePanel: (side, name) => showPanel(side, { left, right }[side] === name ? null : name),
    closeDrawers: () => setDrawers({}),
  };
}
