// The tabs in display order. `name` is the route file in app/(app)/(tabs). `stackRoutes` are the
// first path segments of the screens for which the rail marks the tab as active.
export const TABS = [
  {
    name: "index",
    href: "/",
    labelKey: "home.title",
    icon: "home",
    stackRoutes: ["sync", "readiness"],
  },
  {
    name: "library",
    href: "/library",
    labelKey: "library.title",
    icon: "library",
    stackRoutes: ["reader", "search", "revisions", "changes", "notebook"],
  },
  {
    name: "safety",
    href: "/safety",
    labelKey: "bulletins.safety",
    icon: "shield-checkmark",
    stackRoutes: ["bulletins", "newsletters"],
  },
  {
    name: "reports",
    href: "/reports",
    labelKey: "reports.title",
    icon: "create",
    stackRoutes: ["reports", "drafts"],
  },
  {
    name: "training",
    href: "/training",
    labelKey: "training.title",
    icon: "school",
    stackRoutes: ["courses", "attempts"],
  },
];

export function findActiveTabName(pathname) {
  const firstSegment = pathname.split("/")[1];
  return TABS.find((tab) => tab.href === pathname || tab.stackRoutes.includes(firstSegment))?.name;
}
