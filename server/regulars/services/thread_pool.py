from collections.abc import Callable
from typing import ParamSpec, TypeVar

from gevent import get_hub

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def run_in_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Run CPU-bound `function` in a native thread, so that the worker's sockets stay served."""
    result: Result = get_hub().threadpool.apply(function, args, kwargs)
    return result
