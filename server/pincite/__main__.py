"""The production commands. Each reads its settings from the environment."""

import argparse
import asyncio
import sys

import uvicorn
from pydantic import ValidationError

from pincite.accounts.grants import grant_allowance
from pincite.app import create_app
from pincite.context import open_context
from pincite.database import migrate_database
from pincite.errors import ApiError
from pincite.logs import configure_logging
from pincite.services import Services, create_services
from pincite.settings import Settings
from pincite.worker import QUEUES_BY_ROLE, run_worker

SHUTDOWN_TIMEOUT_SECONDS = 30
# Longer than the usual 60 s idle timeout of a load balancer, which must be the one to close.
KEEP_ALIVE_SECONDS = 75


def parse_positive_count(text: str) -> int:
    if not text.isdecimal() or int(text) == 0:
        raise argparse.ArgumentTypeError(f"expected a positive integer, got {text!r}")
    return int(text)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m pincite", description=__doc__)
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("migrate", help="bring the database schema up to date")
    api = commands.add_parser("api", help="serve the HTTP API")
    api.add_argument("--host", default="127.0.0.1")
    api.add_argument("--port", type=int, default=8000)
    worker = commands.add_parser("worker", help="run background jobs")
    worker.add_argument("role", choices=QUEUES_BY_ROLE)
    grant = commands.add_parser("grant", help="give an account credits or months of Pro")
    grant.add_argument("email")
    gift = grant.add_mutually_exclusive_group(required=True)
    gift.add_argument("--credits", type=parse_positive_count, default=0)
    gift.add_argument("--pro-months", type=parse_positive_count, default=0)
    return parser.parse_args()


def load_configuration() -> tuple[Settings, Services]:
    """Exits with one line per invalid setting."""
    try:
        settings = Settings()
        return settings, create_services(settings)
    except ValidationError as error:
        reasons = [
            f"{str(item['loc'][0]).upper() if item['loc'] else 'Settings'}: {item['msg']}"
            for item in error.errors()
        ]
        sys.exit("\n".join(reasons))
    except ValueError as error:
        sys.exit(str(error))


async def run_grant(settings: Settings, services: Services, arguments: argparse.Namespace) -> None:
    async with open_context(settings, services) as context:
        try:
            user = await grant_allowance(
                context.sessions, arguments.email, arguments.credits, arguments.pro_months
            )
        except ApiError as error:
            sys.exit(error.detail)
    print(f"{user.email} has the {user.plan} plan and {user.credits_balance} credits.")


def main() -> None:
    arguments = parse_arguments()
    settings, services = load_configuration()
    configure_logging()
    match arguments.command:
        case "migrate":
            migrate_database(str(settings.database_url))
        case "api":
            uvicorn.run(
                create_app(settings, services),
                host=arguments.host,
                port=arguments.port,
                log_config=None,
                access_log=False,
                timeout_keep_alive=KEEP_ALIVE_SECONDS,
                timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
            )
        case "worker":
            asyncio.run(run_worker(settings, services, arguments.role))
        case "grant":
            asyncio.run(run_grant(settings, services, arguments))


if __name__ == "__main__":
    main()
