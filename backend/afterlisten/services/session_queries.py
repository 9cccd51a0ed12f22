"""Reads that check the session in their own statement: one round trip instead of four.

PostgreSQL plans each once per connection, so a query must have one best plan for all parameters.
"""

from dataclasses import dataclass
from typing import Generic

from sqlalchemy import Select, case, func, select

from afterlisten.db.database import ColumnTs, Database
from afterlisten.services.sessions import SESSION_STATUS, SessionClaims, check_session_status


class SessionQuery(Generic[*ColumnTs]):
    def __init__(self, query: Select[*ColumnTs]) -> None:
        rows = query.with_only_columns(func.row(*query.selected_columns)).scalar_subquery()
        status = SESSION_STATUS.column_valued("status")
        # CASE makes PostgreSQL authenticate, and so set the viewer, before it runs the subquery.
        self.statement = select(status, case((status == "valid", func.array(rows))))


@dataclass(frozen=True)
class SessionReader:
    database: Database
    claims: SessionClaims

    async def fetch_rows(
        self, query: SessionQuery[*ColumnTs], **parameters: object
    ) -> list[tuple[*ColumnTs]]:
        """Return the rows as the session's user, or raise if the session has ended."""
        result = await self.database.execute_with_generic_plan(
            query.statement, session_id=self.claims.session_id, **parameters
        )
        status, rows = result.one()
        check_session_status(status)
        return list(rows)
