import subprocess
from dataclasses import replace

from tests.support.deployment import TIMEOUT_SECONDS

OTHER_PROCESS_PACKAGES = {"PIL", "pillow_heif", "alembic", "celery"}


def test_web_worker_does_not_import_the_packages_of_other_processes(release):
    variables = {"SERVER_SOFTWARE": "gunicorn", "PYTHONPROFILEIMPORTTIME": "1"}
    web_release = replace(release, environment=release.environment | variables)

    with web_release.start_module("regulars.wsgi", stderr=subprocess.PIPE, text=True) as process:
        _, import_log = process.communicate(timeout=TIMEOUT_SECONDS)

    modules = {line.split()[-1] for line in import_log.splitlines()}
    assert process.returncode == 0
    assert "flask" in modules
    assert not modules & OTHER_PROCESS_PACKAGES
