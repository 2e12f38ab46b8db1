// A company's own video player, in a web view that stays on HTTPS and keeps no data.
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";

// The library hands an address outside `originWhitelist` to the system, which would let a page
// launch other apps. So every address passes it, and this function refuses them instead.
const ALL_ORIGINS = ["*"];
const isAllowedRequest = ({ url }) => /^(https:|about:(blank|srcdoc)$)/i.test(url);

export function DeviceWebPlayer({ url, label, onLoad, onError }) {
  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={label}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isAllowedRequest}
      incognito
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  // The default white would flash in high contrast.
  webView: { backgroundColor: "transparent" },
});
