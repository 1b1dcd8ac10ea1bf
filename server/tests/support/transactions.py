from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from dev.processes import wait_until

LOCK_WAIT_TIMEOUT_SECONDS = 10
COUNT_LOCK_WAITS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def overlap_transactions(factory, first_operation, second_operation, final_operation=lambda: None):
    """Keep the first transaction open until the second waits for one of its locks.

    `final_operation` then runs in the first transaction.
    """

    def count_lock_waits():
        with factory.store.engine.connect() as connection:
            return connection.scalar(COUNT_LOCK_WAITS)

    def run_second_transaction():
        with factory.begin_transaction():
            second_operation()

    with ThreadPoolExecutor(1) as executor, factory.begin_transaction():
        first_operation()
        future = executor.submit(run_second_transaction)
        wait_until(count_lock_waits, timeout_seconds=LOCK_WAIT_TIMEOUT_SECONDS)
        final_operation()
    future.result()
