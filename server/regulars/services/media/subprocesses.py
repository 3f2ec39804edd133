"""Runs a decoder in a child process with a memory limit and a CPU time limit.

No header tells how much memory a file's decoder will take, so the kernel enforces the limit. The
child's exit returns all of that memory, and a crash in a codec cannot end the web worker.
"""

import pickle
import resource
import signal
import subprocess
import sys
from pathlib import Path
from pkgutil import resolve_name
from typing import IO, cast

from regulars.domain.errors import InvalidFieldError
from regulars.services.media.decoder_results import ProcessedPhoto, build_decoding_error

SERVER_DIRECTORY = Path(__file__).parents[3]
# Only the child imports it, which keeps Pillow and libheif out of the web worker's memory.
PIPELINE_MODULE = "regulars.services.media.images"
# Fits a HEIC file of 48 megapixels, and keeps the child and its web worker under 450 MB.
MEMORY_LIMIT_BYTES = 270_000_000
CPU_LIMIT_SECONDS = 30
# A codec that crashes, or that exceeds a limit, ends with one of these.
CRASH_SIGNALS = {signal.SIGABRT, signal.SIGBUS, signal.SIGKILL, signal.SIGSEGV}


def decode_photo(upload: IO[bytes]) -> ProcessedPhoto:
    return cast(ProcessedPhoto, run_in_subprocess(f"{PIPELINE_MODULE}:process_photo", upload))


def decode_avatar(upload: IO[bytes]) -> bytes:
    return cast(bytes, run_in_subprocess(f"{PIPELINE_MODULE}:process_avatar", upload))


def decode_group_photo(upload: IO[bytes]) -> bytes:
    return cast(bytes, run_in_subprocess(f"{PIPELINE_MODULE}:process_group_photo", upload))


def run_in_subprocess(function_name: str, file: IO[bytes]) -> object:
    """Call `function_name`, a "module:function", with the content of `file`, which needs an fd."""
    child = subprocess.run(
        [sys.executable, "-m", __name__, function_name],
        stdin=file,
        stdout=subprocess.PIPE,
        cwd=SERVER_DIRECTORY,
    )
    if -child.returncode in CRASH_SIGNALS:
        raise build_decoding_error()
    child.check_returncode()
    result, refusal = pickle.loads(child.stdout)
    if refusal is not None:
        raise InvalidFieldError("file", *refusal)
    return result


def apply_resource_limits() -> None:
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    resource.setrlimit(resource.RLIMIT_CPU, (CPU_LIMIT_SECONDS, CPU_LIMIT_SECONDS))
    # Only Linux counts mapped memory toward RLIMIT_DATA.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (MEMORY_LIMIT_BYTES, MEMORY_LIMIT_BYTES))


def call_function(function_name: str) -> None:
    """The child's side of `run_in_subprocess`."""
    apply_resource_limits()
    function = resolve_name(function_name)
    sys.stdin.buffer.seek(0)
    outcome: tuple[object, tuple[str, str] | None]
    try:
        outcome = (function(sys.stdin.buffer.read()), None)
    except InvalidFieldError as error:
        outcome = (None, (error.message, error.code))
    pickle.dump(outcome, sys.stdout.buffer)


if __name__ == "__main__":
    call_function(sys.argv[1])
