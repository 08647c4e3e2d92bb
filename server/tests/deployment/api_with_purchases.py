"""The production API plus the dev purchase verifier, so that a purchase can be interrupted."""

import sys
from dataclasses import replace

import uvicorn

from dev.stand_ins import DevPurchaseVerifier
from pincite.app import create_app
from pincite.services import create_services
from pincite.settings import Settings

if __name__ == "__main__":
    settings = Settings()
    services = replace(create_services(settings), purchase_verifier=DevPurchaseVerifier())
    uvicorn.run(create_app(settings, services), host="127.0.0.1", port=int(sys.argv[1]))
