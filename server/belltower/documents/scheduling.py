"""A gevent worker serves its other connections only when the running request yields."""

import time
from collections.abc import Iterable, Iterator
from typing import TypeVar

ITEM_COUNT_PER_YIELD = 100

ItemT = TypeVar("ItemT")


def yield_to_other_requests() -> None:
    time.sleep(0)


def iterate_cooperatively(items: Iterable[ItemT]) -> Iterator[ItemT]:
    for item_number, item in enumerate(items, start=1):
        if item_number % ITEM_COUNT_PER_YIELD == 0:
            yield_to_other_requests()
        yield item
