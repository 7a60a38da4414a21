import json

from hypothesis import given
from hypothesis import strategies as st

from gridoodle.realtime.channel import Notification, NotificationKind, decode_payload, encode_payloads


@given(st.lists(st.tuples(st.text(max_size=10), st.integers(0, 100)), max_size=40))
def test_notifications_keep_their_order_in_payloads_below_8000_bytes(parts):
    notifications = [
        Notification(NotificationKind.CHANGE, "album", index, text=json.dumps(text * count, ensure_ascii=False))
        for index, (text, count) in enumerate(parts)
    ]

    payloads = encode_payloads(notifications)

    assert all(len(payload.encode()) < 8000 for payload in payloads)
    assert [notification for payload in payloads for notification in decode_payload(payload)] == notifications


def test_a_large_change_is_announced_by_sequence_only():
    [payload] = encode_payloads([Notification(NotificationKind.CHANGE, "album", 7, text="é" * 4000)])

    assert decode_payload(payload) == [Notification(NotificationKind.CHANGE, "album", 7)]
