from dataclasses import dataclass

from pincite.integrations.embeddings import Embedder, create_embedder
from pincite.integrations.id_tokens import IdentityClient, create_identity_clients
from pincite.integrations.mail import Mailer, SmtpMailer
from pincite.integrations.purchase_verifier import PurchaseVerifier
from pincite.models.auth import IdentityProvider
from pincite.settings import Settings
from pincite.sources.services import SourceServices, create_source_services
from pincite.threads.services import AnswerServices, create_answer_services


@dataclass(frozen=True)
class Services:
    """The outside world. An entry point chooses the implementations."""

    mailer: Mailer
    identity_clients: dict[IdentityProvider, IdentityClient]
    # Without a verifier, every purchase is refused.
    purchase_verifier: PurchaseVerifier | None
    embedder: Embedder | None
    answers: AnswerServices
    sources: SourceServices


def create_services(settings: Settings) -> Services:
    return Services(
        mailer=SmtpMailer(settings),
        identity_clients=create_identity_clients(settings),
        purchase_verifier=None,
        embedder=create_embedder(settings),
        answers=create_answer_services(settings),
        sources=create_source_services(settings),
    )
