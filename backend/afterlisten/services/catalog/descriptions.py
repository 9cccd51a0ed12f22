"""Converts a publisher's description, which is HTML or plain text, to the API's plain text."""

import re
from collections.abc import Sequence

from bs4 import BeautifulSoup, ParserRejectedMarkup, Tag
from bs4.element import NavigableString, PageElement, PreformattedString

from afterlisten.clients.podcast_index_records import decode_entities

TAG_NAME = r"[a-z][a-z0-9]*(?:[:-][a-z0-9]+)*"
# A one-letter name followed by words without "=" is a comparison, as in "p<q and r>s".
COMPARISON = r"[a-z]\s+\w[^<>=]*>"
MARKUP_AFTER_BRACKET = rf"(?!{COMPARISON})/?{TAG_NAME}(?:\s[^<>]*)?/?>|!--|!\[|!doctype|\?xml"
HTML_TAG = re.compile(rf"<(?={MARKUP_AFTER_BRACKET})", re.IGNORECASE)
LITERAL_BRACKET = re.compile(rf"<(?!{MARKUP_AFTER_BRACKET})", re.IGNORECASE)
# The provider can cut a description inside a tag, and appends "...".
TAG_BEFORE_ELLIPSIS = r"/?[a-z0-9]*(?:\s[\w/-]*)?\.\.\."
TRUNCATED_TAG = re.compile(
    rf"<(?:{TAG_BEFORE_ELLIPSIS}|/[a-z]*|{TAG_NAME}\s+[\w-]+=[^<>]*)$", re.IGNORECASE
)
# An escaped start tag alone can be prose about HTML, so it does not match.
ESCAPED_END_TAG = re.compile(rf"&lt;(?:/{TAG_NAME}|br\s*/?)&gt;", re.IGNORECASE)
CDATA_DELIMITER = re.compile(r"<!\[CDATA\[|\]\]>")
BREAK_TAG_WITH_NEWLINE = re.compile(r"(?:\r?\n)?<br\s*/?>(?:[ \t]*\r?\n)?", re.IGNORECASE)
WEB_URL = re.compile(r"https?://\S+", re.IGNORECASE)
URL_PREFIX = re.compile(r"^(https?://)?(www\.)?")
HIDDEN_TAGS = {"head", "iframe", "script", "style", "template"}
HEADING_TAGS = {"h1", "h2", "h3", "h4", "h5", "h6"}
PARAGRAPH_TAGS = {"blockquote", "div", "hr", "ol", "p", "pre", "section", "tr", "ul", *HEADING_TAGS}


def convert_description(description: str | None) -> str | None:
    """Separate paragraphs with a blank line, and write links as `text (URL)`."""
    if description is None:
        return None
    try:
        text = unescape_markup(CDATA_DELIMITER.sub("", description))
        text = TRUNCATED_TAG.sub("", text)
        if HTML_TAG.search(text):
            text = extract_text(text)
    # html.parser rejects some malformed declarations, and int() a very long character reference.
    except (ParserRejectedMarkup, ValueError):
        return None
    return normalize_whitespace(text) or None


def unescape_markup(text: str) -> str:
    """Some publishers escape their HTML twice, and their host can append an unescaped footer."""
    if not HTML_TAG.search(text):
        return decode_entities(text)
    end_index = max((match.end() for match in ESCAPED_END_TAG.finditer(text)), default=0)
    return decode_entities(text[:end_index]) + text[end_index:]


def extract_text(markup: str) -> str:
    """Text outside PARAGRAPH_TAGS keeps its line breaks, because it is usually plain text."""
    markup = BREAK_TAG_WITH_NEWLINE.sub("<br>", LITERAL_BRACKET.sub("&lt;", markup))
    # The wrapper element keeps Beautiful Soup from warning that the markup resembles XML.
    document = BeautifulSoup(f"<body>{markup}</body>", "html.parser")
    # Unclosed tags nest beyond the recursion limit, so the traversal uses a stack.
    stack: list[tuple[PageElement | str, bool]] = [(document, False)]
    parts: list[str] = []
    while stack:
        node, is_in_paragraph = stack.pop()
        if isinstance(node, Tag):
            is_in_paragraph = is_in_paragraph or node.name in PARAGRAPH_TAGS
            stack += [(child, is_in_paragraph) for child in reversed(expand_tag(node))]
        elif isinstance(node, str) and not isinstance(node, PreformattedString):
            is_paragraph_text = is_in_paragraph and isinstance(node, NavigableString)
            parts.append(re.sub(r"\s+", " ", node) if is_paragraph_text else node)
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
    return [NavigableString(text.replace(label, url if is_label_url else f"{label} ({url})"))]


def normalize_url(url: str) -> str:
    return URL_PREFIX.sub("", url.lower()).rstrip("/")


def normalize_whitespace(text: str) -> str:
    lines = [" ".join(line.split()) for line in text.splitlines()]
    return re.sub(r"\n{3,}", "\n\n", "\n".join(lines)).strip()
