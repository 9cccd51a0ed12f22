"""Importing this package registers every table on `Base.metadata`."""

from afterlisten.db.models import accounts, catalog, community, imports, logs, social
from afterlisten.db.models.base import Base

__all__ = ["Base", "accounts", "catalog", "community", "imports", "logs", "social"]
