"""The second stage of ranking: scores sentences and selects the best passages."""

import json
from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from pincite.retrieval.candidates import FloatArray
from pincite.retrieval.sentence_table import SentenceTable
from pincite.retrieval.types import MAX_QUOTE_LENGTH, MAX_QUOTE_SENTENCES
