class FakeMediaStore:
    """Keeps its files in memory, dated by `clock`."""

    def __init__(self, clock):
        self.clock = clock
        self.files = {}

    def save(self, key, content):
        self.files[key] = (content, self.clock.get_now())

    def load(self, key):
        return self.files[key][0] if key in self.files else None

    def delete(self, key):
        self.files.pop(key, None)

    def list_keys(self, saved_before):
        return [key for key, (_, saved_at) in self.files.items() if saved_at < saved_before]
