// A newsletter's metrics, charts, featured alerts and articles. Showing it marks it as read.
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { RichText } from "@/components/content/RichText";
import { FeaturedAlerts } from "@/components/newsletters/FeaturedAlerts";
import { TrendChart } from "@/components/newsletters/TrendChart";
import { reportFailure } from "@/components/notices/reportFailure";
import { Columns, ScreenContent, Text, Tile } from "@/components/ui";
import { useMarkNewsletterReadMutation } from "@/store/newsletters.store";
import { spacing } from "@/theme";
import { formatDate } from "@/utils/format";
import { formatMetric, groupSeriesIntoCharts } from "@/utils/newsletters/charts";

const MIN_TILE_WIDTH = 130;
const FIGURE_CHARACTER_WIDTH = 13;

export function describeIssue({ subtitle, publishedAt }) {
  return subtitle || formatDate(publishedAt);
}

/** Wide enough that the longest value stays on one line. */
function measureTileWidth(metrics) {
  const characterCount = Math.max(...metrics.map((metric) => formatMetric(metric).length));
  return Math.max(MIN_TILE_WIDTH, characterCount * FIGURE_CHARACTER_WIDTH + 2 * spacing.md);
}

export function NewsletterDetail({ newsletter, isTitleShown = false }) {
  const [markNewsletterRead] = useMarkNewsletterReadMutation();
  const { id, readAt, metrics, series, featuredBulletinIds, articles } = newsletter;

  useEffect(() => {
    if (!readAt) reportFailure(markNewsletterRead(id));
  }, [id, readAt, markNewsletterRead]);

  return (
    <ScreenContent>
      {isTitleShown && (
        <View>
          <Text role="heading" variant="figure">
            {newsletter.title}
          </Text>
          <Text color="textSecondary">{describeIssue(newsletter)}</Text>
        </View>
      )}
      {metrics.length > 0 && (
        <Columns minWidth={measureTileWidth(metrics)}>
          {metrics.map((metric) => (
            <Tile
              key={metric.id}
              accent="indigo"
              label={metric.label}
              value={formatMetric(metric)}
            />
          ))}
        </Columns>
      )}
      {groupSeriesIntoCharts(series).map((chart) => (
        <TrendChart key={chart.title} {...chart} />
      ))}
      <FeaturedAlerts bulletinIds={featuredBulletinIds} />
      {articles.map((article) => (
        <View key={article.id} style={styles.article}>
          <Text role="heading" variant="title">
            {article.heading}
          </Text>
          <RichText html={article.body} color="textSecondary" />
        </View>
      ))}
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  article: { gap: spacing.sm, marginTop: spacing.md },
});
