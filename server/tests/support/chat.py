from belltower.models.user import User
from belltower.services.chat.chat_posting import post_message
from belltower.services.lookup import get_by_id


def create_message(factory, event, author, text="Hello", **options):
    """Post as a socket frame would, and return the message as its author sees it."""
    with factory.begin_transaction():
        return post_message(get_by_id(User, author.id), event.id, text, **options).message


def create_registered_client(factory, event, **user_values):
    client = factory.create_client(**user_values)
    factory.create_registration(event, client.user)
    return client


def list_messages(client, event, **query):
    return client.get(f"/channels/{event.id}/messages", query_string=query).json["items"]


def get_texts(messages):
    return [message["text"] for message in messages]
