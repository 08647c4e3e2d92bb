from pincite.integrations.paper_indexes.catalog import PaperCatalog
from pincite.settings import Settings
from pincite.sources.services import SourceServices, create_source_services


def create_dev_source_services(settings: Settings) -> SourceServices:
    return SourceServices(create_source_services(settings).url_fetcher, PaperCatalog([]), None)
