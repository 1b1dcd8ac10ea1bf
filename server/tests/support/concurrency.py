from concurrent.futures import ThreadPoolExecutor

import requests

MAX_CLIENT_COUNT = 50


def create_access_tokens(factory, user_count):
    return [factory.create_access_token(factory.create_user()) for _ in range(user_count)]


def post_registration(server, access_token, body):
    headers = {"Authorization": f"Bearer {access_token}"}
    return requests.post(f"{server.url}/registrations", json=body, headers=headers, timeout=30)


def register_concurrently(servers, access_tokens, body):
    """Send one registration for each token, alternating between `servers`."""
    with ThreadPoolExecutor(MAX_CLIENT_COUNT) as executor:
        futures = [
            executor.submit(post_registration, servers[index % len(servers)], access_token, body)
            for index, access_token in enumerate(access_tokens)
        ]
    return [future.result() for future in futures]
