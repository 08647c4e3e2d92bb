"""The ranking weights, which `python -m benchmarks.evidence.fit_weights` writes."""

import math
from collections.abc import Mapping
from pathlib import Path

import numpy as np
from pydantic import BaseModel

from pincite.retrieval.candidates import FloatArray

WEIGHTS_PATH = Path(__file__).with_name("weights.json")

# By feature name.
Weights = Mapping[str, float]


class FittedWeights(BaseModel):
    # Softmax over a query's candidate sentences.
    sentence: Weights
    # Logistic: whether the scope treats the query's subject.
    support: Weights
    # Logistic: whether a passage holds the evidence.
    confidence: Weights


WEIGHTS = FittedWeights.model_validate_json(WEIGHTS_PATH.read_text())


def apply_weights(weights: Weights, features: Mapping[str, FloatArray]) -> FloatArray:
    scores: FloatArray = np.sum([weights[name] * values for name, values in features.items()], 0)
    return scores


def apply_logistic(weights: Weights, features: Mapping[str, float]) -> float:
    log_odds = sum(weights[name] * value for name, value in features.items())
    return (1 + math.tanh(log_odds / 2)) / 2
