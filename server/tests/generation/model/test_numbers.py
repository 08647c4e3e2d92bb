import pytest

from pincite.generation.model.numbers import find_unsupported_numbers


@pytest.mark.parametrize(
    ("claim", "evidence"),
    [
        ("21% more", "recalled 21% more pairs"),
        ("1000 people", "n = 1,000"),
        ("12000 people", "12\u2009000 people"),
        ("p = 0.05", "p = .050"),
        ("a ratio of 1.5", "ratio 1·5"),
        ("24 mice", "Twenty-four mice"),
        ("fell by 3 points", "a change of −3"),
        ("r = -0.3", "r = −0.3"),
        ("ages 18-65", "aged 18 to 65"),
        ("COVID-19 and H1N1 spread", "both viruses spread"),
        ("5 µg", "a dose of 5µg"),
    ],
)
def test_accepts_number_in_evidence(claim, evidence):
    assert find_unsupported_numbers(claim, evidence) == set()


@pytest.mark.parametrize(
    ("claim", "evidence"),
    [
        ("12% more", "21% more"),
        ("21 people", "121 people"),
        ("2.1 hours", "21 hours"),
        ("about 21%", "21.4%"),
        ("r = −0.3", "r = 0.3"),
        ("106 cells", "10⁶ cells"),
        ("5mg", "50 mg"),
        ("増加は21%", "増加は12%"),
    ],
)
def test_rejects_number_missing_from_evidence(claim, evidence):
    assert len(find_unsupported_numbers(claim, evidence)) == 1
