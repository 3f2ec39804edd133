import os

import pytest

from regulars.domain.errors import InvalidFieldError
from regulars.services.media.subprocesses import run_in_subprocess


def abort_process(upload):
    os.abort()


def test_crash_of_the_decoder_is_a_refusal(tmp_path):
    with (
        (tmp_path / "upload").open("w+b") as file,
        pytest.raises(InvalidFieldError, match="damaged or too large"),
    ):
        run_in_subprocess(f"{__name__}:abort_process", file)
