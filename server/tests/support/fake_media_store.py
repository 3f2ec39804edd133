class FakeMediaStore:
    """Keeps its files in memory."""

    def __init__(self):
        self.files = {}
        self.on_save = lambda: None
        self.can_delete = True

    def save(self, key, content):
        self.files[key] = content
        self.on_save()

    def load(self, key):
        return self.files.get(key)

    def delete(self, key):
        if not self.can_delete:
            raise PermissionError("can_delete is False")
        self.files.pop(key, None)
