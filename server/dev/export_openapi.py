"""Writes `openapi.json`, from which the app's API types are generated."""

import json
from pathlib import Path

from dev.services import create_dev_services
from dev.settings import load_dev_settings
from pincite.app import create_app

if __name__ == "__main__":
    settings = load_dev_settings()
    document = create_app(settings, create_dev_services(settings)).openapi()
    output_path = Path(__file__).parent.parent / "openapi.json"
    output_path.write_text(json.dumps(document, indent=2) + "\n", encoding="utf-8")
