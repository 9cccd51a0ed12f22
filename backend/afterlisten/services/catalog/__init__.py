"""The Podcast Index proxy and its cache. docs/catalog.md states the rules."""

from afterlisten.services.catalog.service import Catalog

__all__ = ["Catalog"]
