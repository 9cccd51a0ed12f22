import pytest


@pytest.mark.parametrize("path", ["/terms", "/privacy", "/account-deletion"])
async def test_page_gives_the_contact_address_without_a_token(client, settings, path):
    response = await client.get(path)

    assert response.headers["content-type"] == "text/html; charset=utf-8"
    assert f'href="mailto:{settings.contact_email}"' in response.text


async def test_contact_address_is_escaped(app, client, settings):
    app.state.settings = settings.model_copy(update={"contact_email": '"><b>@afterlisten.test'})

    response = await client.get("/account-deletion")

    assert "&#34;&gt;&lt;b&gt;@afterlisten.test" in response.text
    assert "<b>" not in response.text


@pytest.mark.parametrize(
    ("path", "expected_text"),
    [
        ("/privacy", "the time and kind of each error"),
        ("/account-deletion", "unsent logs and drafts"),
    ],
)
async def test_page_discloses_the_retained_data(client, path, expected_text):
    assert expected_text in (await client.get(path)).text
