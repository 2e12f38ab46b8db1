// Items that need the user, each of which opens its own screen.
import { CardList, Row } from "@/components/ui";

export function AttentionList({ items, onOpen }) {
  return (
    <CardList>
      {items.map(({ href, title, subtitle, icon, accent }) => (
        <Row
          key={href}
          title={title}
          subtitle={subtitle}
          icon={icon}
          accent={accent}
          onPress={() => onOpen(href)}
        />
      ))}
    </CardList>
  );
}
