// A body of text and callout blocks, as the console composes it.
import { Callout } from "@/components/content/Callout";
import { RichText } from "@/components/content/RichText";

export function ContentBlocks({ blocks }) {
  return blocks.map(({ id, kind, level, html }) =>
    kind === "callout" ? (
      <Callout key={id} level={level} html={html} />
    ) : (
      <RichText key={id} html={html} />
    ),
  );
}
