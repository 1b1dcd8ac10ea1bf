from datetime import timedelta

from belltower.clock import get_current_time
from belltower.errors import RateLimitedError
from belltower.services.rate_limits import RateLimit, enforce_rate_limit

LIMIT = RateLimit("example", max_attempt_count=2, window=timedelta(minutes=1))


def count_accepted_attempts(app, subject, attempt_count):
    with app.app_context():
        for accepted_count in range(attempt_count):
            try:
                enforce_rate_limit(LIMIT, subject)
            except RateLimitedError:
                return accepted_count
    return attempt_count


def test_attempt_over_the_limit_is_refused(app):
    assert count_accepted_attempts(app, "a", 3) == 2


def test_subjects_are_counted_separately(app):
    count_accepted_attempts(app, "a", 3)

    assert count_accepted_attempts(app, "b", 3) == 2


def test_limit_resets_after_its_window(app, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    count_accepted_attempts(app, "a", 3)

    time_machine.shift(LIMIT.window)

    assert count_accepted_attempts(app, "a", 3) == 2
