// Whether a revision is on the device.
import { TransferStatus } from "@/components/sync/TransferStatus";

export function DownloadStatus({ document, revision = document.currentRevision }) {
  return (
    <TransferStatus content={revision} title={document.title} isRemoved={document.isRemoved} />
  );
}
