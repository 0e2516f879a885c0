from datetime import UTC, datetime, timedelta


class FakeClock:
    def __init__(self):
        self.now = datetime(2027, 3, 10, 12, tzinfo=UTC)

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


class RecordingPushSender:
    def __init__(self):
        self.messages = []

    async def send(self, message):
        self.messages.append(message)
