"""Sends a CSV export as a streamed `CsvExportView`."""

from collections.abc import Iterator

import gevent
from flask import Response, stream_with_context
from pydantic_core import to_json

from regulars.domain.spreadsheets import generate_csv_chunks
from regulars.services.csv_exports import CsvExport
from regulars.services.transaction import release_connection


def stream_csv_export(export: CsvExport, delimiter: str) -> Response:
    """After a failure mid-stream the body is invalid JSON, so it cannot pass for a whole file."""
    body = stream_with_context(generate_body(export, delimiter))
    return Response(body, mimetype="application/json")


def generate_body(export: CsvExport, delimiter: str) -> Iterator[bytes]:
    yield b'{"fileName":%s,"content":"' % to_json(export.file_name)
    for chunk in generate_csv_chunks(export.header, export.rows, delimiter):
        # The yield blocks for as long as the client does not read.
        release_connection()
        yield to_json(chunk)[1:-1]
        # A write to a fast client never blocks, so it would not switch to other requests.
        gevent.sleep()
    yield b'"}'
