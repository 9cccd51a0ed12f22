"""Passes many rows to one statement, so that it is planned and its triggers fire only once."""

from sqlalchemy import TableValuedAlias, bindparam, column, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import InstrumentedAttribute


def build_row_set(*attributes: InstrumentedAttribute[object]) -> TableValuedAlias:
    """A table with the columns `attributes`, read from the `rows` parameter, a list of dicts."""
    return (
        func.jsonb_to_recordset(bindparam("rows", type_=JSONB))
        .table_valued(*(column(attribute.key, attribute.type) for attribute in attributes))
        .render_derived(with_types=True)
    )
