// One revision, with its summary, changes and acknowledgement.
import { RevisionDetail } from "@/components/revisions/RevisionDetail";
import { RevisionScreen } from "@/components/revisions/RevisionScreen";

export default function RevisionRoute() {
  return <RevisionScreen titleKey="revisions.title" Content={RevisionDetail} />;
}
