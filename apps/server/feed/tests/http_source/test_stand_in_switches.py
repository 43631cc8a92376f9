import httpx

from dev.stand_in_feed.server import SWITCHES_PATH, Fault, Switches


def post_switches(feed_server, **form):
    return httpx.post(f"{feed_server.base_url}{SWITCHES_PATH}", data=form)


def test_a_post_sets_the_switches(feed_server):
    post_switches(feed_server, fault="500", delay_seconds="2")

    assert feed_server.switches == Switches(fault=Fault.SERVER_ERROR, delay_seconds=2)


def test_an_empty_post_ends_an_outage(feed_server):
    feed_server.switches = Switches(fault=Fault.OFFLINE)

    post_switches(feed_server)

    assert feed_server.switches == Switches()


def test_rejects_an_unknown_fault(feed_server):
    assert post_switches(feed_server, fault="418").status_code == 400
