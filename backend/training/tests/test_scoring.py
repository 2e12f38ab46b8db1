import json
from pathlib import Path

import pytest

from training.scoring import calculate_result

CASES = json.loads(Path(__file__).with_name("quiz_score_cases.json").read_text())["cases"]


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_calculate_result_matches_the_shared_case(case):
    result = calculate_result(
        correct_count=case["correctCount"], draw_count=case["drawCount"], pass_mark=case["passMark"]
    )

    assert result == (case["score"], case["passed"])
