import pytest

from gridoodle.realtime.channel import Notification, NotificationKind
from gridoodle.realtime.send_queue import SendQueue


def build_change(sequence, text="change"):
    return Notification(NotificationKind.CHANGE, "album", sequence, "photo", "mia", text=text)


def add_live(queue):
    live = Notification(NotificationKind.LIVE, "album", photo_id="photo", user_id="mia", text="live")
    queue.add_live([live], excluded_connection_id="own")


@pytest.fixture
def queue():
    queue = SendQueue(cursor=0, guest_photo_id=None)
    queue.begin_catch_up()
    queue.finish_catch_up(sequence=10, known_user_ids={"mia"})
    return queue


def test_a_change_that_the_snapshot_covered_is_skipped(queue):
    queue.add_change(build_change(10, "old"))
    queue.add_change(build_change(11, "new"))

    assert queue.take_events() == ["new"]


def test_a_gap_in_the_sequence_needs_a_catch_up(queue):
    queue.add_change(build_change(12))

    assert (queue.take_events(), queue.needs_catch_up) == ([], True)


def test_nothing_leaves_while_an_album_change_is_unchecked(queue):
    queue.add_change(build_change(11, text=""))
    add_live(queue)

    assert (queue.take_events(), queue.needs_catch_up) == ([], True)


def test_an_album_change_during_a_catch_up_needs_another(queue):
    queue.begin_catch_up()
    queue.add_change(build_change(12, text=""))
    queue.finish_catch_up(sequence=11, known_user_ids={"mia"})

    assert queue.needs_catch_up is True


def test_an_ack_waits_for_its_change(queue):
    queue.add_ack(11, "ack")
    assert queue.take_events() == []

    queue.add_change(build_change(11))
    assert queue.take_events() == ["change", "ack"]


def test_a_backlog_drops_live_points_and_keeps_changes(queue):
    large_text = "x" * 300_000
    queue.add_change(build_change(11, large_text))
    add_live(queue)
    queue.add_change(build_change(12))

    assert (queue.is_overflowing, queue.take_events()) == (False, [large_text, "change"])


def test_a_backlog_of_changes_overflows(queue):
    for sequence in range(11, 15):
        queue.add_change(build_change(sequence, "x" * 300_000))

    assert queue.is_overflowing is True


def test_live_points_precede_the_change_that_shares_their_frame(queue):
    add_live(queue)
    queue.add_change(build_change(11))

    assert queue.take_events() == ["live", "change"]
