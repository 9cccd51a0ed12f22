"""The forms in which titles and URLs are stored and compared."""

import html
import re
import unicodedata
from hashlib import sha256
from urllib.parse import unquote

from afterlisten.schemas.fields import UNSTORABLE_CHARACTERS

MAX_TEXT_LENGTH = 1000
ACCENTS_AND_APOSTROPHES = re.compile("[\u0300-\u036f'’]")
URL_SCHEME = re.compile("^[a-z]+://", re.IGNORECASE)


def sanitize_text(text: str) -> str:
    """Trim and truncate a title or GUID, and remove what PostgreSQL cannot store."""
    return UNSTORABLE_CHARACTERS.sub("", text.strip()[:MAX_TEXT_LENGTH])


def normalize_title(title: str) -> str:
    """Remove differences of case, accents, punctuation, spacing and HTML escaping."""
    decomposed_title = unicodedata.normalize("NFKD", html.unescape(title)).casefold()
    characters = (
        " " if unicodedata.category(character).startswith("P") else character
        for character in ACCENTS_AND_APOSTROPHES.sub("", decomposed_title)
    )
    return " ".join("".join(characters).split())


def hash_url(url: str | None) -> str | None:
    """Hash `url`, ignoring its scheme, the case of its host and a trailing slash.

    A feed or enclosure URL can hold a paid subscriber's token, so only this hash is stored.
    """
    if not url:
        return None
    host, _, path = URL_SCHEME.sub("", url.strip()).partition("/")
    return sha256(f"{host.lower()}/{unquote(path).rstrip('/')}".encode()).hexdigest()
