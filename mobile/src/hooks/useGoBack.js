// A screen that a link or notification opened has no history, so going back opens the first tab.
import { useRouter } from "expo-router";

export function useGoBack() {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace("/"));
}
