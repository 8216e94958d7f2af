from sqlalchemy import select, update

from namiar.accounts.models import User
from namiar.language import Language


async def test_connection_uses_transactions_again_after_a_get_request(app, client, session):
    await client.get("/account")

    async with app.state.session_factory() as uncommitted_session:
        await uncommitted_session.execute(update(User).values(language=Language.ENGLISH))

    assert await session.scalar(select(User.language)) == Language.POLISH
