// All changes of one revision. A tablet shows the document's history beside them.
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ChangeList } from "@/components/changes/ChangeList";
import { useOpenChange } from "@/components/changes/useOpenChange";
import { RevisionHistory } from "@/components/revisions/RevisionHistory";
import { ListDetail, ScreenContent } from "@/components/ui";
import { READABLE_WIDTH } from "@/components/ui/ScreenContent";
import { spacing } from "@/theme";

export function RevisionChanges({ document, revision }) {
  const insets = useSafeAreaInsets();
  const changeList = (
    <ChangeList
      key={revision.id}
      document={document}
      revision={revision}
      onOpen={useOpenChange(document, revision)}
      contentStyle={[styles.content, { paddingBottom: spacing.lg + insets.bottom }]}
    />
  );
  const history = (
    <ScreenContent>
      <RevisionHistory document={document} revision={revision} />
    </ScreenContent>
  );
  return <ListDetail phonePane="detail" list={history} detail={changeList} />;
}

const styles = StyleSheet.create({
  content: { width: "100%", maxWidth: READABLE_WIDTH, alignSelf: "center", padding: spacing.lg },
});
