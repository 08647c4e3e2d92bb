import importlib
import pkgutil

from sqlalchemy import MetaData

from pincite import models
from pincite.models.base import Base


def load_metadata() -> MetaData:
    """Imports every model module and returns the complete table metadata."""
    for module in pkgutil.iter_modules(models.__path__, prefix=f"{models.__name__}."):
        importlib.import_module(module.name)
    return Base.metadata
