"""Writes the OpenAPI description: `python -m regulars.openapi OUTPUT_PATH`."""

import json
import sys
from pathlib import Path

from apiflask import APIFlask

from regulars.api import register_api


def render_description() -> str:
    app = APIFlask(__name__, title="Regulars", version="1")
    register_api(app)
    return json.dumps(app.spec, indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    Path(sys.argv[1]).write_text(render_description(), encoding="utf-8")
