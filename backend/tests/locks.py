import asyncio

from sqlalchemy import text

COUNT_WAITING_CONNECTIONS = text("""
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


async def start_conflicting_request(owner_connection, request, waiting_count=1):
    """Start `request`, and return its task once it waits for a database lock or has finished."""
    task = asyncio.create_task(request)
    async with asyncio.timeout(10):
        while not task.done():
            if await owner_connection.scalar(COUNT_WAITING_CONNECTIONS) >= waiting_count:
                break
    return task
