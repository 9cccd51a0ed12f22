"""Converts a publisher's description, which is HTML or plain text, to the API's plain text."""

import re
from collections.abc import Sequence

from bs4 import BeautifulSoup, ParserRejectedMarkup, Tag
from bs4.element import PageElement, PreformattedString

from afterlisten.clients.podcast_index_records import decode_entities

HTML_TAG = re.compile(r"<[a-z/!]", re.IGNORECASE)
TRUNCATED_TAG = re.compile(r"<[a-z/][^<>]*$", re.IGNORECASE)
WEB_URL = re.compile(r"https?://\S+", re.IGNORECASE)
URL_PREFIX = re.compile(r"^(https?://)?(www\.)?")
HIDDEN_TAGS = {"head", "iframe", "script", "style", "template"}
HEADING_TAGS = {"h1", "h2", "h3", "h4", "h5", "h6"}
PARAGRAPH_TAGS = {"blockquote", "div", "hr", "ol", "p", "pre", "section", "tr", "ul", *HEADING_TAGS}
LINE_BREAKING_TAG = re.compile(r"<(br|div|li|p)\b", re.IGNORECASE)


def convert_description(description: str | None) -> str | None:
    """Separate paragraphs with a blank line, and write links as `text (URL)`."""
    if description is None:
        return None
    try:
        # Some publishers escape their HTML twice.
        text = description if HTML_TAG.search(description) else decode_entities(description)
        if HTML_TAG.search(text):
            text = extract_text(TRUNCATED_TAG.sub("", text))
    # html.parser rejects some malformed declarations, and int() a very long character reference.
    except (ParserRejectedMarkup, ValueError):
        return None
    return normalize_whitespace(text) or None


def extract_text(markup: str) -> str:
    # Markup with inline tags alone relies on its own line breaks.
    if LINE_BREAKING_TAG.search(markup):
        markup = " ".join(markup.split())
    # The wrapper element keeps Beautiful Soup from warning that the markup resembles XML.
    document = BeautifulSoup(f"<body>{markup}</body>", "html.parser")
    # Unclosed tags nest beyond the recursion limit, so the traversal uses a stack.
    stack: list[PageElement | str] = [document]
    parts: list[str] = []
    while stack:
        node = stack.pop()
        if isinstance(node, Tag):
            stack += reversed(expand_tag(node))
        elif isinstance(node, str) and not isinstance(node, PreformattedString):
            parts.append(node)
    return "".join(parts)


def expand_tag(tag: Tag) -> Sequence[PageElement | str]:
    """Return the children of `tag` with the plain text that replaces its markup."""
    if tag.name in HIDDEN_TAGS:
        return []
    if tag.name == "a":
        return expand_link(tag)
    if tag.name == "br":
        return ["\n", *tag.contents]
    if tag.name == "li":
        return ["\n• ", *tag.contents]
    is_list_paragraph = tag.name == "p" and tag.parent is not None and tag.parent.name == "li"
    if is_list_paragraph or tag.name in ("td", "th"):
        return [*tag.contents, " "]
    if tag.name in PARAGRAPH_TAGS:
        return ["\n\n", *tag.contents, "\n\n"]
    return tag.contents


def expand_link(link: Tag) -> Sequence[PageElement | str]:
    url, text = str(link.get("href", "")).strip(), link.get_text()
    label = text.strip()
    if not label or not WEB_URL.fullmatch(url):
        return link.contents
    is_label_url = normalize_url(label) == normalize_url(url)
    return [text.replace(label, url if is_label_url else f"{label} ({url})")]


def normalize_url(url: str) -> str:
    return URL_PREFIX.sub("", url.lower()).rstrip("/")


def normalize_whitespace(text: str) -> str:
    lines = [" ".join(line.split()) for line in text.splitlines()]
    return re.sub(r"\n{3,}", "\n\n", "\n".join(lines)).strip()
