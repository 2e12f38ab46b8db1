import { RevisionDetail } from "@/components/revisions/RevisionDetail";
import { RevisionScreen } from "@/components/revisions/RevisionScreen";

export default function RevisionRoute() {
  return <RevisionScreen titleKey="revisions.title" Content={RevisionDetail} />;
}
