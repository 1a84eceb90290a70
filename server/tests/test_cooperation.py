import time

import gevent

from flyday import cooperation


def test_iterate_cooperatively_lets_another_greenlet_run(monkeypatch):
    monkeypatch.setattr(time, "sleep", gevent.sleep)
    monkeypatch.setattr(cooperation, "TIME_SLICE_SECONDS", -1)
    events = []
    gevent.spawn(events.append, "other request")

    events.extend(cooperation.iterate_cooperatively(["row 1", "row 2"]))

    assert events == ["row 1", "other request", "row 2"]
