// What a revision changed since the one before it.
import { RevisionChanges } from "@/components/changes/RevisionChanges";
import { RevisionScreen } from "@/components/revisions/RevisionScreen";

export default function ChangesRoute() {
  return <RevisionScreen titleKey="changes.screenTitle" Content={RevisionChanges} />;
}
