// Renders a store query: a skeleton, the error with Retry, or `children(data)`. Data that is
// already loaded stays visible while the query runs again.
import { ErrorState } from "@/components/ui/EmptyState";
import { SkeletonList } from "@/components/ui/Skeleton";

export function QueryView({ query, children }) {
  if (query.currentData !== undefined) return children(query.currentData);
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  return <SkeletonList />;
}
