"""The production entry point, for gunicorn and the command line."""

import gc

from apiflask import APIFlask
from pydantic import ValidationError

from belltower.app import create_app
from belltower.logs import configure_logging
from belltower.realtime.push_sender import SocketPushSender
from belltower.settings import Settings

GC_ALLOCATION_THRESHOLD = 10_000


def create_production_app() -> APIFlask:
    try:
        settings = Settings()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise SystemExit(f"Invalid environment. {'; '.join(problems)}") from None
    configure_logging()
    app = create_app(settings, SocketPushSender())
    # Excludes the imported modules' objects from later garbage collections.
    gc.freeze()
    # At the default of 700, every request would trigger several collections.
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app
