import pytest

from pincite.retrieval.aspects import Aspect
from pincite.retrieval.intents import classify_question


@pytest.mark.parametrize(
    ("question", "expected_kind"),
    [
        ("Summarize it", "summary"),
        ("What is this paper about?", "summary"),
        ("What method did they use?", "aspect"),
        ("Summarize the limitations", "aspect"),
        ("Which papers mention spindles?", "which_papers"),
        ("Do naps improve recall? Compare the studies.", "comparison"),
        ("How do these two papers differ?", "comparison"),
        ("> Nappers slept for half an hour\n\nWhy?", "selection"),
        ("What does “nappers slept for half an hour” mean?", "selection"),
        ("Which baselines do they compare with?", "fact"),
        ("What method detects spindles?", "fact"),
        ("How is a summary evaluated?", "fact"),
        ('What does "sleep pressure" mean?', "fact"),
    ],
)
def test_question_kind(question, expected_kind):
    assert classify_question(question).kind == expected_kind


def test_question_can_name_several_aspects():
    intent = classify_question("How many people took part, and what was the effect?")
    assert intent.aspects == (Aspect.SAMPLE, Aspect.RESULTS)


def test_topic_leaves_out_the_request():
    assert classify_question("Which of my papers discuss spindles?").topic_terms == ["spindl"]
