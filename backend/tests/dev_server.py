"""Runs an entry point as a separate process."""

import asyncio
import os
import re
import sys
from contextlib import asynccontextmanager
from pathlib import Path

BACKEND_DIRECTORY = Path(__file__).parent.parent
START_TIMEOUT_SECONDS = 60


def run_dev_server(*arguments, **environment):
    return run_module("dev", "--port", "0", "--no-seed", *arguments, **environment)


@asynccontextmanager
async def run_module(module_name, *arguments, **environment):
    process = await asyncio.create_subprocess_exec(
        *[sys.executable, "-m", module_name, *arguments],
        cwd=BACKEND_DIRECTORY,
        env=os.environ | {"PODCAST_INDEX_API_KEY": ""} | environment,
        stderr=asyncio.subprocess.PIPE,
    )
    try:
        yield process
    finally:
        if process.returncode is None:
            process.terminate()
        await process.communicate()


async def wait_for_address(process):
    """Return the host and port that `process` listens on."""
    output = ""
    async with asyncio.timeout(START_TIMEOUT_SECONDS):
        async for line in process.stderr:
            output += line.decode()
            if match := re.search(r"running on http://(\S+)", output):
                return match[1]
    raise AssertionError(f"The dev server exited before listening:\n{output}")
