// The preview's stand-in for the web view. A frame does not report a failed load.
const FRAME_STYLE = { width: "100%", height: "100%", border: 0 };

export function BrowserWebPlayer({ url, label, onLoad }) {
  return (
    <iframe
      src={url}
      title={label}
      sandbox="allow-scripts allow-same-origin"
      allowFullScreen
      onLoad={onLoad}
      style={FRAME_STYLE}
    />
  );
}
