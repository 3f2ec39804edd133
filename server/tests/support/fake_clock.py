from datetime import UTC, datetime, timedelta

# A Sunday.
START_TIME = datetime(2027, 1, 10, 12, 0, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def get_now(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)
