// The dimmer of high-contrast pages, kept with the device's settings.
import { useDispatch, useSelector } from "react-redux";

import { reportFailure } from "@/components/notices/reportFailure";
import { selectSettings, updateSettings } from "@/store/settings.store";

export const BRIGHTNESS_PERCENTS = [25, 40, 55, 70, 85, 100];

export function usePageBrightness() {
  const dispatch = useDispatch();
  const { pageBrightnessPercent } = useSelector(selectSettings);
  const setPercent = (percent) =>
    reportFailure(dispatch(updateSettings({ pageBrightnessPercent: percent })));
  return [pageBrightnessPercent, setPercent];
}
