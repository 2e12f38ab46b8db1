// What the components assume of the native views and modules that they import directly.
import { Platform } from "react-native";

import { readNativeSource } from "./support/librarySource";

const REACT_KOTLIN = "ReactAndroid/src/main/java/com/facebook/react";
const IMAGE_KOTLIN = "android/src/main/java/expo/modules/image";

const ASSUMPTIONS = Platform.select({
  ios: [
    [
      "a page is decoded again when a zoom resizes it",
      "expo-image",
      "ios/ImageView.swift",
      /oldValue\.size != bounds\.size.*\{\s+reload\(\)/,
    ],
    [
      "a cancelled load is not reported as a damaged page",
      "expo-image",
      "ios/ImageView.swift",
      /code != SDWebImageError\.cancelled\.rawValue \{\s+onError/,
    ],
    [
      "a modal that is unmounted is dismissed",
      "react-native",
      "React/Fabric/Mounting/ComponentViews/Modal/RCTModalHostViewComponentView.mm",
      /shouldBeHidden = _isPresented && \(!_shouldPresent \|\| !self\.superview\)/,
    ],
  ],
  android: [
    [
      "a page is decoded again when a zoom resizes it",
      "expo-image",
      `${IMAGE_KOTLIN}/ExpoImageViewWrapper.kt`,
      /shouldRerenderBecauseOfResize = allowDownscaling &&\s+contentFit != ContentFit\.Fill/,
    ],
    [
      "a zoomed page is never decoded above its own size",
      "expo-image",
      `${IMAGE_KOTLIN}/CustomDownsampleStrategy.kt`,
      /return min\(1f, aspectRation\)/,
    ],
    [
      "a modal's window cannot take the focus until it is shown",
      "react-native",
      `${REACT_KOTLIN}/views/modal/ReactModalHostView.kt`,
      /newDialog\.show\(\)[^}]+clearFlags\(WindowManager\.LayoutParams\.FLAG_NOT_FOCUSABLE\)/,
    ],
    [
      "the keyboard is tracked inside a modal from its show event",
      "react-native-keyboard-controller",
      "android/src/main/java/com/reactnativekeyboardcontroller/modal/ModalAttachedWatcher.kt",
      /MODAL_SHOW_EVENT = "topShow"/,
    ],
    [
      "the light style gives the navigation bar a dark background",
      "expo-navigation-bar",
      "android/src/main/java/expo/modules/navigationbar/NavigationBarModule.kt",
      /hasLightBackground = style == "dark"/,
    ],
  ],
});

test.each(ASSUMPTIONS)("%s", (_assumption, packageName, path, pattern) => {
  expect(readNativeSource(packageName, { default: path })).toMatch(pattern);
});
