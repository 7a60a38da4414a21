import asyncio

from gridoodle.priority import PriorityGate


async def test_a_waiter_continues_after_the_priority_block():
    gate, steps = PriorityGate(max_pause_seconds=60), []

    async def wait_and_record():
        await gate.wait_until_open()
        steps.append("waiter")

    with gate.pause_others():
        task = asyncio.create_task(wait_and_record())
        await asyncio.sleep(0.01)
        steps.append("block")
    await task

    assert steps == ["block", "waiter"]


async def test_a_block_that_waits_for_its_waiter_does_not_deadlock():
    gate = PriorityGate()

    with gate.pause_others():
        _, pending = await asyncio.wait([asyncio.create_task(gate.wait_until_open())], timeout=30)

    assert pending == set()
