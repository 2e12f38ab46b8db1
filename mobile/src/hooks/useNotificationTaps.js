// Opens the screen that a tapped notification names, also when the tap launched the app.
import { router } from "expo-router";
import { useEffect } from "react";
import { useDispatch } from "react-redux";

import { subscribeToNotificationTaps } from "@/store/notifications.store";

const PATH_BY_TARGET_TYPE = {
  bulletin: "/bulletins",
  report: "/reports",
  revision: "/revisions",
};

function openTarget({ type, id }) {
  router.push(`${PATH_BY_TARGET_TYPE[type]}/${id}`);
}

export function useNotificationTaps() {
  const dispatch = useDispatch();
  useEffect(() => dispatch(subscribeToNotificationTaps(openTarget)), [dispatch]);
}
