"""Domains at which anyone can register an address."""

import re

PUBLIC_MAIL_DOMAINS = frozenset(
    """
    126.com 163.com comcast.net daum.net duck.com email.com fastmail.com foxmail.com free.fr
    googlemail.com hanmail.net hey.com icloud.com laposte.net libero.it mac.com mail.com mail.ru
    me.com msn.com naver.com onet.pl orange.fr pm.me proton.me qq.com rediffmail.com rocketmail.com
    seznam.cz sina.com t-online.de tuta.com web.de wp.pl ymail.com zoho.com zohomail.com
    """.split()  # noqa: SIM905  # A list literal would take a line for each domain.
)
# These providers also use country domains, such as hotmail.fr and yahoo.co.uk.
INTERNATIONAL_PROVIDER_PATTERN = re.compile(
    r"(aol|gmail|gmx|hotmail|live|outlook|protonmail|tutanota|yahoo|yandex)"
    r"\.(com|net|(com?\.)?[a-z]{2})"
)


def is_public_mail_domain(domain: str) -> bool:
    return domain in PUBLIC_MAIL_DOMAINS or bool(INTERNATIONAL_PROVIDER_PATTERN.fullmatch(domain))
