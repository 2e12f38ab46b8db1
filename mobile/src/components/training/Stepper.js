// The frame of a slide or a question: a thin progress bar, the step, and Previous and Next.
import { useRef } from "react";
import { StyleSheet } from "react-native";

import { Footer, FooterActions, ProgressBar, ScreenContent, WithoutInsets } from "@/components/ui";
import { t } from "@/i18n";
import { spacing } from "@/theme";

/**
 * On the last step, Next is `finishLabel`. `disabledReason` disables it and says why. With
 * `isEndShown`, content that is added to the step scrolls into view.
 */
export function Stepper({
  index,
  count,
  label,
  finishLabel,
  disabledReason,
  isFinishing,
  isEndShown = false,
  onChange,
  onFinish,
  children,
}) {
  const isLast = index === count - 1;
  const scrollView = useRef(null);
  const previousAction = {
    variant: "secondary",
    label: t("training.previous"),
    disabled: index === 0,
    onPress: () => onChange(index - 1),
  };
  const nextAction = {
    label: isLast ? finishLabel : t("training.next"),
    accessibilityHint: disabledReason,
    disabled: Boolean(disabledReason),
    isLoading: isFinishing,
    onPress: isLast ? onFinish : () => onChange(index + 1),
  };

  return (
    <>
      <ProgressBar
        accent="violet"
        fraction={(index + 1) / count}
        label={label}
        style={styles.bar}
      />
      <WithoutInsets bottom>
        {/* The key starts each step at its top. */}
        <ScreenContent
          key={index}
          ref={scrollView}
          onContentSizeChange={() => isEndShown && scrollView.current.scrollToEnd()}
          contentStyle={styles.content}
        >
          {children}
        </ScreenContent>
      </WithoutInsets>
      <Footer hint={disabledReason}>
        <FooterActions actions={[previousAction, nextAction]} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: 0 },
  content: { paddingTop: spacing.xl },
});
