from dev.answer_services import create_dev_answer_services
from dev.source_services import create_dev_source_services
from dev.stand_ins import DevIdentityClient, DevPurchaseVerifier, MemoryMailer
from pincite.integrations.embeddings import create_embedder
from pincite.integrations.id_tokens import IdentityClient, create_identity_clients
from pincite.integrations.mail import SmtpMailer
from pincite.models.auth import IdentityProvider
from pincite.services import Services
from pincite.settings import Settings


def create_dev_services(settings: Settings) -> Services:
    """Uses each real service that is configured, and a stand-in for the rest."""
    identity_stand_ins: dict[IdentityProvider, IdentityClient] = {
        provider: DevIdentityClient() for provider in IdentityProvider
    }
    return Services(
        mailer=SmtpMailer(settings) if settings.smtp_host else MemoryMailer(),
        identity_clients=identity_stand_ins | create_identity_clients(settings),
        purchase_verifier=DevPurchaseVerifier(),
        embedder=create_embedder(settings),
        answers=create_dev_answer_services(settings),
        sources=create_dev_source_services(settings),
    )


def list_stand_ins(settings: Settings) -> list[str]:
    is_active_by_name = {
        "mail": not settings.smtp_host,
        "purchases": True,
        "answer pacing": True,
        "Apple sign-in": not settings.apple_client_id,
        "Google sign-in": not settings.google_client_ids,
        "paper indexes": "paper_indexes" not in settings.model_fields_set,
        "web search": not settings.searxng_url,
    }
    return [name for name, is_active in is_active_by_name.items() if is_active]
