// A knowledge check. It gives its feedback at the first answer, and is not scored.
import { AccessibilityInfo } from "react-native";

import { Question } from "@/components/training/Question";
import { Badge, BadgeGroup, StatusCard } from "@/components/ui";
import { t } from "@/i18n";
import { joinDetails } from "@/utils/format";

function describeFeedback({ correctIndex, explanation }, answer) {
  const isCorrect = answer === correctIndex;
  return {
    title: t(isCorrect ? "training.check.correct" : "training.check.incorrect"),
    subtitle: explanation,
    icon: isCorrect ? "checkmark" : "bulb",
    accent: isCorrect ? "green" : "slate",
  };
}

export function CheckSlide({ content, answer, onAnswer }) {
  const isAnswered = answer !== undefined;

  function answerQuestion(optionIndex) {
    const { title, subtitle } = describeFeedback(content, optionIndex);
    AccessibilityInfo.announceForAccessibility(joinDetails(title, subtitle));
    onAnswer(optionIndex);
  }

  return (
    <>
      <BadgeGroup>
        <Badge accent="violet" icon="help-circle-outline" label={t("training.check.label")} />
      </BadgeGroup>
      <Question
        question={content}
        answer={answer}
        isRevealed={isAnswered}
        onAnswer={answerQuestion}
      />
      {isAnswered && <StatusCard {...describeFeedback(content, answer)} />}
    </>
  );
}
