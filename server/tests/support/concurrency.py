from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(operations):
    """Start all operations at the same moment and return their results in order."""
    barrier = Barrier(len(operations))

    def run_operation(operation):
        barrier.wait()
        return operation()

    with ThreadPoolExecutor(len(operations)) as executor:
        return list(executor.map(run_operation, operations))
