from importlib import import_module
from pkgutil import iter_modules

from sqlalchemy import MetaData

import twosay.models
from twosay.models.base import Base


def load_metadata() -> MetaData:
    """Imports every module of `twosay.models`, so that the metadata lists all tables."""
    for module in iter_modules(twosay.models.__path__, prefix="twosay.models."):
        import_module(module.name)
    return Base.metadata
