"""The 5 by 5 risk matrix. A rating is a likelihood digit and a severity letter, such as "4B"."""

LIKELIHOODS = {
    "5": "Frequent",
    "4": "Occasional",
    "3": "Remote",
    "2": "Improbable",
    "1": "Extremely improbable",
}
SEVERITIES = {"A": "Catastrophic", "B": "Hazardous", "C": "Major", "D": "Minor", "E": "Negligible"}

INTOLERABLE_RATINGS = frozenset({"5A", "5B", "5C", "4A", "4B", "3A"})
ACCEPTABLE_RATINGS = frozenset({"3E", "2D", "2E", "1B", "1C", "1D", "1E"})


def get_tolerability(risk_rating: str) -> str:
    if risk_rating in INTOLERABLE_RATINGS:
        return "intolerable"
    return "acceptable" if risk_rating in ACCEPTABLE_RATINGS else "tolerable"


RISK_RATING_CHOICES = {
    likelihood + severity: f"{likelihood}{severity} {get_tolerability(likelihood + severity)}"
    for likelihood in LIKELIHOODS
    for severity in SEVERITIES
}
