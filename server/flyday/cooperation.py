"""Lets other requests run during CPU-bound work. gevent switches only when a greenlet blocks."""

import time
from collections.abc import Iterable, Iterator
from io import BytesIO
from typing import TypeVar

TIME_SLICE_SECONDS = 0.002
# Above zero, because gevent polls sockets only once in every 50 calls of sleep(0).
YIELD_SECONDS = 1e-6

Item = TypeVar("Item")


def iterate_cooperatively(items: Iterable[Item]) -> Iterator[Item]:
    """Iterate over items, and yield to the event loop after each time slice."""
    slice_start_time = time.perf_counter()
    for item in items:
        yield item
        if time.perf_counter() - slice_start_time > TIME_SLICE_SECONDS:
            time.sleep(YIELD_SECONDS)
            slice_start_time = time.perf_counter()


class CooperativeBuffer(BytesIO):
    """Yields to the event loop on each read, for a library that parses a file in one call."""

    def read(self, size: int | None = -1, /) -> bytes:
        time.sleep(YIELD_SECONDS)
        return super().read(size)
