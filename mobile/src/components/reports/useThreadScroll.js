// Keeps the end of the thread in view: for a new message, and when the keyboard opens for a reply.
import { useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

export function useThreadScroll({ messages, unseenUpdate }) {
  const scrollView = useRef(null);
  const hasUnseenMessage = ["message", "reply_refused"].includes(unseenUpdate?.kind);
  const shownMessageCount = useRef(hasUnseenMessage ? 0 : messages.length);
  const [isReplying, setIsReplying] = useState(false);
  const isMotionReduced = useReducedMotion();
  const scrollToEnd = () => scrollView.current.scrollToEnd({ animated: !isMotionReduced });

  function scrollToNewMessage() {
    if (messages.length > shownMessageCount.current) scrollToEnd();
    shownMessageCount.current = messages.length;
  }

  const scrollProps = {
    ref: scrollView,
    onContentSizeChange: scrollToNewMessage,
    onLayout: () => isReplying && scrollToEnd(),
  };
  return { scrollProps, setIsReplying };
}
