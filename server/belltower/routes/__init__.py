import importlib
import pkgutil

from apiflask import APIFlask


def register_routes(app: APIFlask) -> None:
    """Register the `blueprint` of every module in this package."""
    for module in pkgutil.iter_modules(__path__):
        app.register_blueprint(importlib.import_module(f"{__name__}.{module.name}").blueprint)
    for endpoint, view in app.view_functions.items():
        if not hasattr(view, "access"):
            raise TypeError(f"endpoint={endpoint} has no @require_access decorator")
