"""Serves the API and the identity provider. Arguments, such as --reload, go to gunicorn."""

import os
import signal
import subprocess
import sys

from dev.settings import DevelopmentSettings


def main() -> None:
    settings = DevelopmentSettings()
    bind_host = "127.0.0.1" if settings.dev_host == "localhost" else "0.0.0.0"
    applications = {
        settings.api_port: "dev.app:create_development_app()",
        settings.identity_port: "dev.identity_provider:create_identity_provider_app()",
    }
    # Authlib accepts plain HTTP only on loopback, and a phone uses this machine's LAN address.
    os.environ["AUTHLIB_INSECURE_TRANSPORT"] = "1"
    # One worker each: recorded pushes and the provider's grants live in memory.
    gunicorn = [sys.executable, "-m", "gunicorn", "--workers=1", "--graceful-timeout=1"]
    processes = [
        subprocess.Popen([*gunicorn, f"--bind={bind_host}:{port}", *sys.argv[1:], application])
        for port, application in applications.items()
    ]
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    try:
        sys.exit(processes[0].wait())
    except KeyboardInterrupt:
        pass
    finally:
        for process in processes:
            process.terminate()
            process.wait()


if __name__ == "__main__":
    main()
