"""Posts that store nothing must not slow the channel for its other users."""

from contextlib import suppress

import pytest

from belltower.errors import ConflictError, RateLimitedError
from belltower.services.chat.chat_posting import POST_RATE_LIMIT
from tests.support.assertions import record_queries
from tests.support.chat import create_message


def test_resent_message_is_not_broadcast_again(factory, event, registered_client):
    create_message(factory, event, registered_client.user, client_message_id="c1")

    with record_queries() as statements:
        create_message(factory, event, registered_client.user, client_message_id="c1")

    assert [statement for statement in statements if "pg_notify" in statement] == []


def test_refused_posts_count_towards_the_rate_limit(factory, event):
    unregistered_user = factory.create_user()
    for _ in range(POST_RATE_LIMIT.max_attempt_count):
        with suppress(ConflictError):
            create_message(factory, event, unregistered_user)

    with pytest.raises(RateLimitedError):
        create_message(factory, event, unregistered_user)
