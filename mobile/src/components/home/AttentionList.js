// Items that need the user, each of which opens its own screen.
import { ExpandableCardList } from "@/components/home/ExpandableCardList";
import { Row } from "@/components/ui";

export function AttentionList({ items, onOpen }) {
  const renderRow = ({ href, title, subtitle, icon, accent }) => (
    <Row
      key={href}
      title={title}
      subtitle={subtitle}
      icon={icon}
      accent={accent}
      onPress={() => onOpen(href)}
    />
  );
  return <ExpandableCardList items={items} renderRow={renderRow} />;
}
