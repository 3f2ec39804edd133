from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_simultaneously(functions):
    """Start all `functions` at the same moment, each in a thread, and return their results."""
    barrier = Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))
