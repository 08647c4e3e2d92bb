"""The client of an OpenAI-compatible embedding server."""

from collections.abc import Sequence
from typing import Protocol

import openai

from pincite.settings import Settings

# llama.cpp refuses an input above 512 tokens by default.
MAX_INPUT_LENGTH = 1200
REQUEST_TIMEOUT_SECONDS = 60
REFUSAL_STATUS_CODES = (400, 413, 422, 500)


class EmbeddingError(Exception):
    """The embedding server is unreachable or sent an unusable reply."""


class EmbeddingInputError(EmbeddingError):
    """The server is up, but failed on the input. llama.cpp reports an oversized one as 500."""


class Embedder(Protocol):
    model_name: str
    batch_size: int

    async def embed_texts(self, texts: Sequence[str]) -> list[list[float]]:
        """Returns one vector for each of at most `batch_size` texts, or raises EmbeddingError."""


class OpenAiEmbedder:
    def __init__(self, url: str, model_name: str, api_key: str | None, batch_size: int) -> None:
        self.model_name = model_name
        self.batch_size = batch_size
        # Without an explicit key the client would send OPENAI_API_KEY from the environment.
        self._client = openai.AsyncOpenAI(
            base_url=url, api_key=api_key or "none", timeout=REQUEST_TIMEOUT_SECONDS, max_retries=0
        )

    async def embed_texts(self, texts: Sequence[str]) -> list[list[float]]:
        try:
            response = await self._client.embeddings.create(
                model=self.model_name,
                input=[text[:MAX_INPUT_LENGTH] for text in texts],
                encoding_format="float",
            )
            items = sorted(response.data, key=lambda item: item.index)
            vectors = [[float(value) for value in item.embedding] for item in items]
        except openai.APIStatusError as error:
            is_refusal = error.status_code in REFUSAL_STATUS_CODES
            error_type = EmbeddingInputError if is_refusal else EmbeddingError
            raise error_type(f"embedding request failed with status {error.status_code}") from error
        # The client does not validate replies, so a malformed one fails on attribute access.
        except (openai.OpenAIError, AttributeError, TypeError, ValueError) as error:
            raise EmbeddingError(f"embedding request failed with {type(error).__name__}") from error
        if len(vectors) != len(texts):
            raise EmbeddingError(f"expected {len(texts)} embeddings, got {len(vectors)}")
        return vectors


def create_embedder(settings: Settings) -> Embedder | None:
    if settings.embedding_model_url is None or settings.embedding_model_name is None:
        return None
    api_key = settings.embedding_model_api_key
    return OpenAiEmbedder(
        str(settings.embedding_model_url),
        settings.embedding_model_name,
        api_key.get_secret_value() if api_key else None,
        settings.embedding_batch_size,
    )
