"""Typed expressions for the SQL functions that the migrations define."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, Uuid, func, select

# The id of the user that the current UserTransaction belongs to.
VIEWER_ID: ColumnElement[UUID] = func.current_user_id(type_=Uuid())


def is_visible_to_viewer(user_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """False when `user_id` is suspended, blocked by the viewer, or blocks the viewer."""
    return user_id.not_in(select(func.list_hidden_user_ids()))


def normalize_search_text(text: SQLColumnExpression[str]) -> ColumnElement[str]:
    """Lowercase `text`, remove its accents and convert typographic punctuation to ASCII."""
    return func.normalize_search_text(text, type_=Text())


def escape_search_query(query: SQLColumnExpression[str]) -> ColumnElement[str]:
    """Normalize `query` and escape its LIKE wildcards, for use inside a LIKE pattern."""
    return func.escape_search_query(query, type_=Text())
