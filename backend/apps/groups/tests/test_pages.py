import re

import pytest

from apps.groups.tests.factories import GroupMemberFactory

PAGE_URL = "/join/K7QM4TXD"


def test_the_page_names_the_tour_and_leader_and_shows_the_code(client, group):
    html = client.get(PAGE_URL).text

    assert all(text in html for text in ["Margalla Spring Tour", "Ayesha Khan", "K7QM 4TXD"])


def test_the_page_opens_the_app_with_the_normalized_code(client, group):
    assert 'href="karwan://join/K7QM4TXD"' in client.get("/join/k7qm-4txd").text


def test_the_page_has_link_preview_tags(client, group):
    tags = dict(re.findall(r'property="og:(\w+)" content="([^"]*)"', client.get(PAGE_URL).text))

    assert tags["title"] == "Join Ayesha Khan on Margalla Spring Tour"
    assert tags["url"] == "https://karwan.example/join/K7QM4TXD"
    assert tags["image"] == "https://karwan.example/join-assets/preview.jpg"


def test_markup_in_a_name_or_title_stays_text(client, group):
    group.leader.name = '"><b>Ali</b>'
    group.leader.save()
    group.tour.title = "Pines & Peaks #2"
    group.tour.save()

    html = client.get(PAGE_URL).text

    assert "<b>" not in html
    assert "Join &quot;&gt;&lt;b&gt;Ali&lt;/b&gt; on Pines &amp; Peaks #2" in html


def test_a_full_group_still_opens_the_app_for_an_invitee(client, group):
    GroupMemberFactory.create_batch(3, group=group)

    html = client.get(PAGE_URL).text

    assert "This group is full" in html
    assert "Open in Karwan" in html


def test_the_page_links_only_to_configured_stores(client, group, settings):
    settings.PLAY_STORE_URL = "https://play.example/karwan"

    html = client.get(PAGE_URL).text

    assert "https://play.example/karwan" in html
    assert "App Store" not in html


def test_an_unknown_code_gets_a_page_that_says_so(client, db):
    response = client.get(PAGE_URL)

    assert response.status_code == 404
    assert "<h1>Invite no longer valid</h1>" in response.text


@pytest.mark.parametrize(
    ("file_name", "expected_content_type"),
    [("page.css", "text/css"), ("preview.jpg", "image/jpeg"), ("nunito-400.woff2", "font/woff2")],
)
def test_serves_the_assets_of_the_page(client, file_name, expected_content_type):
    assert client.get(f"/join-assets/{file_name}").headers["Content-Type"] == expected_content_type


@pytest.mark.parametrize("file_name", ["missing.png", ".."])
def test_serves_no_other_file(client, file_name):
    assert client.get(f"/join-assets/{file_name}").status_code == 404


def test_asset_links_come_from_settings(client, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = ["AA:BB"]

    assert client.get("/.well-known/assetlinks.json").json()[0]["target"] == {
        "namespace": "android_app",
        "package_name": "pk.karwan.app",
        "sha256_cert_fingerprints": ["AA:BB"],
    }


def test_the_apple_association_comes_from_settings(client, settings):
    settings.APPLE_APP_IDS = ["TEAM.pk.karwan.app"]

    assert client.get("/.well-known/apple-app-site-association").json()["applinks"]["details"] == [
        {"appIDs": ["TEAM.pk.karwan.app"], "components": [{"/": "/join/*"}]}
    ]
