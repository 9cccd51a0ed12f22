from sqlalchemy import Text, bindparam, case, func, select, union
from sqlalchemy.dialects.postgresql import ARRAY, array

from afterlisten.db.database import UserTransaction
from afterlisten.db.functions import (
    escape_search_query,
    is_visible_to_viewer,
    normalize_search_text,
)
from afterlisten.db.models.accounts import Profile
from afterlisten.schemas.common import Page
from afterlisten.schemas.users import UserListItem
from afterlisten.services.pagination import build_page
from afterlisten.services.projections import select_user_list_item

MAX_RESULTS = 30
MAX_SUBSTRING_CANDIDATES = 200

QUERY = bindparam("query", type_=Text())
NORMALIZED_QUERY = normalize_search_text(QUERY)
PREFIX_PATTERN = escape_search_query(QUERY) + "%"

# The trigram index cannot find two characters inside a word, which is how a CJK given name is
# searched. PostgreSQL evaluates the condition while planning, so each branch uses its index.
CONTAINS_QUERY = case(
    (
        func.char_length(NORMALIZED_QUERY) < 3,
        func.list_bigrams(Profile.search_text, type_=ARRAY(Text())).contains(
            array([NORMALIZED_QUERY])
        ),
    ),
    else_=Profile.search_text.like("%" + PREFIX_PATTERN),
)

VISIBLE_PROFILES = select(Profile.id, Profile.handle, Profile.search_name).where(
    is_visible_to_viewer(Profile.id), NORMALIZED_QUERY != ""
)

# An exact match sorts first among the prefix matches, so the limits never exclude it.
PREFIX_MATCHES = union(
    *(
        VISIBLE_PROFILES.where(column.like(PREFIX_PATTERN)).order_by(column).limit(MAX_RESULTS)
        for column in (Profile.search_text, Profile.search_name)
    )
).cte("prefix_matches")
# Substring matches rank last, and their index scan grows with the number of users.
NEEDS_MORE_RESULTS = (
    select(func.count() < MAX_RESULTS).select_from(PREFIX_MATCHES).scalar_subquery()
)
CANDIDATES = union(
    select(PREFIX_MATCHES),
    VISIBLE_PROFILES.where(NEEDS_MORE_RESULTS, CONTAINS_QUERY).limit(MAX_SUBSTRING_CANDIDATES),
).subquery("candidates")

SELECT_MATCHES = (
    select(select_user_list_item(CANDIDATES.c.id))
    .select_from(CANDIDATES)
    .order_by(
        (CANDIDATES.c.handle == NORMALIZED_QUERY).desc(),
        (CANDIDATES.c.search_name == NORMALIZED_QUERY).desc(),
        CANDIDATES.c.handle.like(PREFIX_PATTERN).desc(),
        CANDIDATES.c.search_name.like(PREFIX_PATTERN).desc(),
        CANDIDATES.c.search_name.like("% " + PREFIX_PATTERN).desc(),
        CANDIDATES.c.handle,
    )
    .limit(MAX_RESULTS)
)


async def search_users(transaction: UserTransaction, query: str) -> Page[UserListItem]:
    result = await transaction.execute(SELECT_MATCHES, query=query.lstrip("@＠"))
    return build_page(UserListItem, result.all(), MAX_RESULTS)
