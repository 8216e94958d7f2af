"""Requests to the account routes."""

import re

from dev.stand_ins.mailer import get_text

EMAIL = "biuro@drobex.example"
PASSWORD = "kostka-brukowa"
NEW_PASSWORD = "nowy-asfalt-2027"


def build_headers(grant):
    return {"Authorization": f"Bearer {grant['token']}"}


def get_error(response):
    return response.status_code, response.json()["code"]


def get_link_url(message):
    return re.search(r"https?://\S+", get_text(message))[0]


async def sign_up(client, *, headers=None, **overrides):
    body = {"email": EMAIL, "password": PASSWORD} | overrides
    return await client.post("/auth/signup", json=body, headers=headers)


async def sign_in(client, *, headers=None, **overrides):
    body = {"email": EMAIL, "password": PASSWORD} | overrides
    return await client.post("/auth/signin", json=body, headers=headers)


async def get_account(client, grant):
    return await client.get("/account", headers=build_headers(grant))


async def change_password(client, grant, **overrides):
    body = {"newPassword": NEW_PASSWORD} | overrides
    return await client.put("/account/password", json=body, headers=build_headers(grant))


async def request_link(client, *, headers=None, **overrides):
    return await client.post("/auth/magic", json={"email": EMAIL} | overrides, headers=headers)


async def request_link_token(client, mailer, **overrides):
    (await request_link(client, **overrides)).raise_for_status()
    return get_link_url(mailer.messages[-1]).partition("#token=")[2]


async def consume_link(client, token):
    return await client.post("/auth/magic/consume", json={"token": token})


async def sign_in_by_link(client, mailer, **overrides):
    """Return the grant of a newly requested link."""
    token = await request_link_token(client, mailer, **overrides)
    return (await consume_link(client, token)).raise_for_status().json()
